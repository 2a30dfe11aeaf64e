import { EXAMPLE_TITLES as TITLES } from './exampleTitles.ts';
import { createProduction } from './productions.ts';
import type { Production } from './types.ts';

export const EXAMPLE_PRODUCTIONS: Record<keyof typeof TITLES, Production> = {
  priceComparison: createProduction(
    10,
    'concert',
    [
      TITLES.priceComparison,
      ['Gece Vapuru'],
      'ferry',
      'Grup, yeni albümünün ilk konserinde sevilen şarkılarını yaylılar eşliğinde çalıyor.',
    ],
    'dusk',
  ),
  newDate: createProduction(
    11,
    'concert',
    [
      TITLES.newDate,
      ['Lodos Quartet'],
      'vinyl',
      'Saksofon, piyano, kontrbas ve davulla Boğaz’dan esen modern caz.',
      'Modern jazz from the Bosphorus on saxophone, piano, bass and drums.',
    ],
    'cobalt',
  ),
  priceDrop: createProduction(
    12,
    'theatre',
    [
      TITLES.priceDrop,
      ['Tiyatro Kulis Arkası'],
      'curtain',
      'Yıkılacak bir tiyatronun oyuncuları, son temsili bitirmemeye karar verir.',
      'The cast of a condemned theatre decides never to finish its last performance.',
    ],
    'crimson',
  ),
  tiedPrices: createProduction(
    13,
    'standup',
    [
      TITLES.tiedPrices,
      ['Cenk Uzunyol', 'Aslı Çamfıstık'],
      'microphone',
      'On komedyen, yedişer dakika. Gecenin birincisini alkışlar belirliyor.',
    ],
    'amber',
  ),
  oneOffer: createProduction(
    14,
    'concert',
    [
      TITLES.oneOffer,
      ['Yaman Erdeniz'],
      'headphones',
      'Dokuz çalgı ve bir döngü pedalıyla katman katman kurulan şarkılar.',
    ],
    'teal',
  ),
  allSoldOut: createProduction(
    15,
    'concert',
    [TITLES.allSoldOut, ['Kuyruklu Yıldız Korosu'], 'tower', 'Seksen sesli koro, yılın tek konserinde.'],
    'midnight',
  ),
  priceUnknown: createProduction(
    16,
    'concert',
    [
      TITLES.priceUnknown,
      ['Ela Sümbüllü'],
      'guitar',
      'Programı o akşam açıklanan küçük bir akustik buluşma.',
    ],
    'forest',
  ),
  notYetOnSale: createProduction(
    17,
    'concert',
    [
      TITLES.notYetOnSale,
      ['Kutup Ekspresi Orkestrası'],
      'equaliser',
      'Beş yıl aradan sonra yeniden sahnede. Biletler yakında satışta.',
    ],
    'sky',
  ),
  cancelled: createProduction(
    18,
    'theatre',
    [
      TITLES.cancelled,
      ['Tiyatro Eşik'],
      'lighthouse',
      'Bir balıkçı köyü, yaklaşan fırtınayı ve dönmeyen tekneyi bekler.',
    ],
    'slate',
  ),
  postponed: createProduction(
    19,
    'standup',
    [TITLES.postponed, ['Hakan Yedikuleli'], 'stool', 'Havalimanlarında beklerken yazılmış bir gösteri.'],
    'terracotta',
  ),
  cheapTheatre: createProduction(
    20,
    'theatre',
    [
      TITLES.cheapTheatre,
      ['Bozkır Oyuncuları'],
      'door',
      'Anahtarı içeride unutan üç ev arkadaşının en uzun gecesi.',
    ],
    'cobalt',
  ),
  expensiveTheatre: createProduction(
    21,
    'theatre',
    [
      TITLES.expensiveTheatre,
      ['Bozkır Oyuncuları'],
      'masks',
      'Yataklı vagonda karışan bavullar, karışan hayatlar.',
    ],
    'teal',
  ),
  longTitle: createProduction(
    22,
    'theatre',
    [
      TITLES.longTitle,
      ['Sahne Sarnıç'],
      'hourglass',
      'Kaçırdığı tek bir dakikanın peşinde dünyayı dolaşan bir adam.',
    ],
    'lilac',
  ),
};
