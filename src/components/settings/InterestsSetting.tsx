import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { useIsAccountReadOnly, useSavePreferences } from '../../services/account';
import { usePreferencesStore } from '../../store/preferences';
import { InterestPicker } from '../account/InterestPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function InterestsSetting(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const savedInterests = usePreferencesStore((state) => state.interests);
  const savePreferences = useSavePreferences();
  const isReadOnly = useIsAccountReadOnly();
  const [isOpen, setIsOpen] = useState(false);
  const [interests, setInterests] = useState(savedInterests);
  const title = t('account.settings.interests');
  const summary = savedInterests.map((category) => t(`common.categories.${category}`)).join(', ');

  function openSheet(): void {
    setInterests(savedInterests);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon={Sparkles}
        title={title}
        subtitle={summary || t('onboarding.interests.subtitle')}
        onPress={isReadOnly ? undefined : openSheet}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color="textMuted" style={tw`-mt-2 pb-3`}>
          {t('onboarding.interests.subtitle')}
        </AppText>
        <InterestPicker interests={interests} onChange={setInterests} />
        <Button
          label={t('common.save')}
          isDisabled={interests.length === 0}
          isLoading={savePreferences.isPending}
          onPress={() => savePreferences.mutate({ interests }, { onSuccess: () => setIsOpen(false) })}
          style={tw`mt-4`}
        />
      </Sheet>
    </>
  );
}
