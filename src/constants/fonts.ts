import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';

export const FONT_FILES = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold };

export const FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The largest system text size that texts and inputs follow. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  screenTitle: { fontSize: 27, lineHeight: 33, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  section: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  cardTitle: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  tag: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 'medium' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
