import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { usePreferencesStore } from '../../store/preferences';
import { OptionGrid, OptionTile } from '../ui/OptionTile';

/** Applies the chosen language at once. */
export function LanguagePicker({ onSelect }: { onSelect?: () => void }): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((state) => state.language);
  return (
    <OptionGrid label={t('account.settings.language')}>
      {LANGUAGES.map((language) => (
        <OptionTile
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => {
            usePreferencesStore.setState({ language });
            onSelect?.();
          }}
        />
      ))}
    </OptionGrid>
  );
}
