export type ThemeMode = 'light' | 'dark';

/** Roles that look the same in both themes, such as content drawn over a poster. */
const SHARED_COLORS = {
  accentFill: '#2DF0C2',
  onAccent: '#05102A',
  meetupFill: '#6250F0',
  onMeetup: '#FFFFFF',
  onImage: '#FFFFFF',
  imageScrim: 'rgba(7, 11, 38, 0.66)',
  imageShade: 'rgba(7, 11, 38, 0.92)',
  imageClear: 'rgba(7, 11, 38, 0)',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#070B26',
  surface: '#111739',
  surfaceRaised: '#1C2452',
  border: '#252E62',
  text: '#FFFFFF',
  textSecondary: '#C3CBF2',
  textMuted: '#939DD0',
  accent: '#2DF0C2',
  accentSoft: '#11323F',
  meetup: '#B3A8FF',
  meetupSoft: '#241F5C',
  warning: '#FFCF66',
  warningSoft: '#33291A',
  danger: '#FF8098',
  dangerSoft: '#3A1730',
};

export type ColorRole = keyof typeof DARK_COLORS;
export type Colors = Record<ColorRole, string>;

const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#F4FAF8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8F2EF',
  border: '#DCE9E5',
  text: '#0A1F2E',
  textSecondary: '#35505A',
  textMuted: '#546C74',
  accent: '#05735D',
  accentSoft: '#DDFAF1',
  meetup: '#5140D8',
  meetupSoft: '#ECE9FF',
  warning: '#7A5500',
  warningSoft: '#FFF3D6',
  danger: '#B8234A',
  dangerSoft: '#FFEAEF',
};

export const COLORS: Record<ThemeMode, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** The light theme of Google's sign-in branding guidelines. */
export const GOOGLE_BUTTON_COLORS = { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' };

/** Each has a contrast of at least 4.5:1 with `onImage`. */
export const AVATAR_COLORS = ['#6250F0', '#C2307A', '#0B66D6', '#0F7F5C', '#B4560E', '#8A3FC7'] as const;
