import type { ListedCategory } from '../../src/vocabulary.ts';
import { PALETTE_NAMES, type PaletteName } from '../posters/palettes.ts';
import type { MotifName } from '../posters/posters.ts';
import { CONCERT_ROWS } from './concertRows.ts';
import { FESTIVAL_ROWS } from './festivalRows.ts';
import { STANDUP_ROWS } from './standupRows.ts';
import { THEATRE_ROWS } from './theatreRows.ts';
import type { Production, ProductionRow } from './types.ts';

const HOUSE_RULES: Record<ListedCategory, { tr: string; en: string }> = {
  concert: {
    tr: 'Kapılar konserden bir saat önce açılır. Profesyonel kayıt cihazları içeri alınmaz. Biletinizi girişte telefonunuzdan gösterebilirsiniz.',
    en: 'Doors open one hour before the concert. Professional recording equipment is not allowed. You can show your ticket on your phone.',
  },
  theatre: {
    tr: 'Oyun 12 yaş ve üzeri için uygundur. Perde açıldıktan sonra salona seyirci alınmaz; lütfen en az 15 dakika önce gelin.',
    en: 'Performed in Turkish and suitable for ages 12 and over. Latecomers are not admitted, so please arrive 15 minutes early.',
  },
  standup: {
    tr: 'Gösteri 16 yaş ve üzeri içindir, ses ve görüntü kaydı yapılamaz. Ön sırada oturanlar sohbete dahil edilebilir.',
    en: 'For ages 16 and over. Recording is not allowed. The front row may be drawn into the conversation.',
  },
  festival: {
    tr: 'Bilet, festivalin bütün günlerinde geçerlidir. Bilekliğinizi ilk girişte gişeden alabilir, gün içinde alana yeniden girebilirsiniz.',
    en: 'A ticket is valid on every day of the festival. Collect your wristband at the gate; re-entry is allowed.',
  },
};

const STAGE_MOTIFS: Record<ListedCategory, MotifName> = {
  concert: 'crowd',
  theatre: 'curtain',
  standup: 'stool',
  festival: 'crowd',
};

export function createProduction(
  id: number,
  category: ListedCategory,
  [title, artistNames, motif, turkishDescription, englishDescription]: ProductionRow,
  palette: PaletteName = PALETTE_NAMES[(id * 5) % PALETTE_NAMES.length]!,
): Production {
  const rules = HOUSE_RULES[category];
  return {
    id,
    title,
    category,
    artistNames,
    description: {
      tr: [turkishDescription, rules.tr],
      en: englishDescription ? [englishDescription, rules.en] : undefined,
    },
    poster: { motif, palette },
    stagePicture: { motif: STAGE_MOTIFS[category], palette },
  };
}

export const TOURING_PRODUCTIONS: Production[] = [
  ...CONCERT_ROWS.map((row, index) => createProduction(100 + index, 'concert', row)),
  ...THEATRE_ROWS.map((row, index) => createProduction(200 + index, 'theatre', row)),
  ...STANDUP_ROWS.map((row, index) => createProduction(300 + index, 'standup', row)),
];

export const FESTIVALS: Production[] = FESTIVAL_ROWS.map((row, index) =>
  createProduction(400 + index, 'festival', row),
);
