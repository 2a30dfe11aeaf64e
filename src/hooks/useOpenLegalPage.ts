import { openBrowserAsync } from 'expo-web-browser';
import type { LegalDocument } from '../api/generated';
import { usePlatform } from '../platform/PlatformContext';
import { usePreferencesStore } from '../store/preferences';

export function useOpenLegalPage(): (document: LegalDocument) => void {
  const { apiUrl } = usePlatform();
  const language = usePreferencesStore((state) => state.language);
  return (document) => void openBrowserAsync(`${apiUrl}/legal/${document}?language=${language}`);
}
