import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FirstSignInForm } from '../../components/account/FirstSignInForm';
import { GoogleButton } from '../../components/account/GoogleButton';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SignInBenefits } from '../../components/account/SignInBenefits';
import { WelcomeHeading } from '../../components/account/WelcomeHeading';
import { Banner } from '../../components/ui/Banner';
import { BottomBar } from '../../components/ui/BottomBar';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useTheme } from '../../hooks/useTheme';
import { getSignInErrorMessage, useSignIn, type SignInOutcome } from '../../services/signIn';
import { useIsOffline } from '../../store/connectivity';
import { setPendingAction, takePendingAction } from '../../store/pendingAction';
import { useSessionStore } from '../../store/session';

function clearSignInRequest(): void {
  setPendingAction(undefined);
  useSessionStore.setState({ hasExpired: false });
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [hasExpired] = useState(useSessionStore.getState().hasExpired);
  const signIn = useSignIn();
  useEffect(() => clearSignInRequest, []);

  function finishSignIn(): void {
    const action = takePendingAction();
    navigation.goBack();
    action?.();
  }

  function handleOutcome({ status }: SignInOutcome): void {
    if (status === 'signedIn') finishSignIn();
  }

  return (
    <Screen>
      <View style={tw`px-5 py-2`}>
        <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      {signIn.data?.status === 'needsProfile' ? (
        <FirstSignInForm credentials={signIn.data.credentials} onComplete={finishSignIn} />
      ) : (
        <>
          <ScrollView contentContainerStyle={tw`grow justify-center gap-4 px-5 pb-2`}>
            <WelcomeHeading
              title={t('account.signIn.title')}
              subtitle={t(hasExpired ? 'account.signIn.expired' : 'account.signIn.subtitle')}
            />
            <SignInBenefits />
            <LegalLinks documents={['terms', 'privacy', 'account-deletion']} />
          </ScrollView>
          <BottomBar note={isOffline ? t('account.signIn.offline') : undefined}>
            <View style={tw`flex-1 gap-3`}>
              {signIn.error && !isOffline && (
                <Banner icon={CircleAlert} tone="danger" message={getSignInErrorMessage(signIn.error)} />
              )}
              <GoogleButton
                onPress={() => signIn.mutate(undefined, { onSuccess: handleOutcome })}
                isLoading={signIn.isPending}
                isDisabled={isOffline}
              />
            </View>
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
