import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferencesStore } from '../../store/preferences';
import { LanguagePicker } from '../account/LanguagePicker';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function LanguageSetting(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.settings.language');
  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <LanguagePicker onSelect={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
