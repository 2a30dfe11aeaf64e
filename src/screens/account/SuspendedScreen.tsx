import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LegalLinks } from '../../components/account/LegalLinks';
import { AppText } from '../../components/ui/AppText';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import { signOut } from '../../services/signOut';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export function SuspendedScreen({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const closeDeletion = useCallback(() => setIsDeletionOpen(false), []);
  useBackHandler(isDeletionOpen, closeDeletion);
  if (isDeletionOpen) return <DeleteAccountScreen onBack={closeDeletion} />;

  return (
    <Screen>
      <ScrollView contentContainerStyle={tw`grow justify-center pb-3`}>
        <View style={tw`-mb-8`}>
          <EmptyState
            pose="worried"
            title={t('account.suspended.title')}
            message={t('account.suspended.message')}
          />
        </View>
        {reason ? (
          <Card style={tw`mx-5 mb-3 gap-1 border-0 bg-warning-soft p-4`}>
            <AppText variant="caption" weight="bold" color="warning">
              {t('account.suspended.reason')}
            </AppText>
            <AppText>{reason}</AppText>
          </Card>
        ) : null}
        <LegalLinks documents={['terms']} />
      </ScrollView>
      <BottomBar>
        <Button
          label={t('account.deletion.title')}
          variant="danger"
          onPress={() => setIsDeletionOpen(true)}
          style={tw`shrink grow px-3`}
        />
        <Button
          label={t('account.signOut.action')}
          onPress={() => void signOut()}
          style={tw`shrink grow px-3`}
        />
      </BottomBar>
    </Screen>
  );
}
