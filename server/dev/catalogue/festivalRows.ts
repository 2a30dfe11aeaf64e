import type { ProductionRow } from './types.ts';

export const FESTIVAL_ROWS: ProductionRow[] = [
  [
    'Yakamoz Festivali',
    ['Uykusuz Martılar', 'Radyo Kehribar', 'Defne Karayel'],
    'wheel',
    'İki sahnede bağımsız müzik, tasarım pazarı ve sokak lezzetleri.',
    'Independent music on two stages, a design market and street food.',
  ],
  [
    'Rüzgârgülü Fest',
    ['Lara Göktuna', 'Disko Mehtap'],
    'balloons',
    'Gündüz atölyeler, gün batımından sonra konserler.',
  ],
  [
    'Frekans Elektronik Müzik Festivali',
    ['Neon Dolmuş', 'Hicaz Devresi'],
    'crowd',
    'Canlı setler ve ışık yerleştirmeleriyle dolu bir hafta sonu.',
    'A weekend of live sets and light installations.',
  ],
  [
    'Kamp Ateşi Festivali',
    ['Nora Lindqvale', 'Kerem Yelkovan'],
    'camp',
    'Şehirden çıkmadan kamp havası: akustik konserler ve hikâyeler.',
  ],
  [
    'Mavi Saat Caz Festivali',
    ['Mira Solak', 'Tolga Erguvanlı'],
    'trumpet',
    'Ustalar ve genç topluluklar, gece yarısı doğaçlamalarında buluşuyor.',
    'Masters and young bands meet in midnight jam sessions.',
  ],
  [
    'Anadolu Telleri Festivali',
    ['Bozkır Postası', 'Zeynep Irmaklı', 'Üçüncü Cemre'],
    'baglama',
    'Konserler, çalgı yapım atölyeleri ve büyük kapanış halayı.',
  ],
  [
    'Gürültü Rock Festivali',
    ['Yeraltı Treni', 'Pas ve Kadife', 'Alçak Basınç'],
    'crowd',
    'Tek sahne, art arda gruplar ve hiç susmayan gitarlar.',
  ],
  [
    'Kırkbeşlik Plak Festivali',
    ['Plak Arası', 'Selin Akyamaç'],
    'vinyl',
    'Plak tezgâhları, söyleşiler ve akşam konserleri.',
  ],
  [
    'Panayır Sokak Sanatları Festivali',
    ['Galata Bakır Takımı'],
    'wheel',
    'Cambazlar, dev kuklalar ve her köşede bir bando.',
  ],
  [
    'Uçan Balon Festivali',
    ['Çatı Katı Kedileri', 'Ada Seferi'],
    'balloons',
    'Her yaştan dinleyici için müzik ve gece ışık gösterisi.',
  ],
];
