import type { ColorRole } from './colors';

/** Background and foreground pairs with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  accent: { background: 'accentSoft', foreground: 'accent' },
  accentFill: { background: 'accentFill', foreground: 'onAccent' },
  meetup: { background: 'meetupSoft', foreground: 'meetup' },
  meetupFill: { background: 'meetupFill', foreground: 'onMeetup' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'surfaceRaised', foreground: 'textSecondary' },
  overImage: { background: 'imageScrim', foreground: 'onImage' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
