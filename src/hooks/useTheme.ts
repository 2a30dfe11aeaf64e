import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../constants/theme';
import { usePreferencesStore } from '../store/preferences';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  if (appearance !== 'system') return THEMES[appearance];
  return systemScheme === 'dark' ? THEMES.dark : THEMES.light;
}
