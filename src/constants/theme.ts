import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { create, type TailwindFn } from 'twrnc';
import { COLORS, type Colors, type ThemeMode } from './colors';

export interface Theme {
  mode: ThemeMode;
  colors: Colors;
  /** Colour classes use kebab-case roles (`bg-surface-raised`); radii are `rounded-card`, `-button`, `-chip` and `-sheet`. */
  tw: TailwindFn;
  navigationTheme: NavigationTheme;
}

const BORDER_RADII = { chip: '12px', button: '16px', card: '20px', sheet: '28px' };

function convertToKebabCase(role: string): string {
  return role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createTheme(mode: ThemeMode): Theme {
  const colors = COLORS[mode];
  const classColors = Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [convertToKebabCase(role), color]),
  );
  return {
    mode,
    colors,
    tw: create({ theme: { extend: { colors: classColors, borderRadius: BORDER_RADII } } }),
    navigationTheme: {
      ...(mode === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accentFill,
      },
    },
  };
}

export const THEMES: Record<ThemeMode, Theme> = { light: createTheme('light'), dark: createTheme('dark') };
