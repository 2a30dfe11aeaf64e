import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { fakePushGateway } from './fakePushGateway';
import { useFakeSystem, useFakeSystemUi } from './fakeSystemState';
import { simulateBackground } from './simulateBackground';
import { SystemBanner } from './SystemBanner';
import { SystemButton } from './SystemButton';
import { systemStyles as styles } from './systemStyles';

function LockScreen(): ReactElement {
  const { shown, scheduled, badgeCount } = useFakeSystem();
  return (
    <ScrollView
      testID="lock-screen"
      style={styles.lockScreen}
      contentContainerStyle={styles.lockScreenContent}
    >
      <Text style={styles.clock}>{dayjs().format('HH:mm')}</Text>
      <Text
        style={styles.lockScreenText}
      >{`Fuaye is in the background · Badge ${badgeCount} · Reminders ${scheduled.length}`}</Text>
      {shown.map((notification) => (
        <SystemBanner key={notification.id} {...notification} />
      ))}
      <View style={[styles.card, { paddingTop: 0 }]}>
        <SystemButton
          label="Run the background task"
          onPress={() => void fakePushGateway.runBackgroundTask()}
        />
        <SystemButton label="Return to Fuaye" onPress={() => simulateBackground(false)} />
      </View>
    </ScrollView>
  );
}

function PermissionDialog({ onClose }: { onClose: () => void }): ReactElement {
  function setPermission(permission: 'granted' | 'denied'): void {
    useFakeSystem.setState({ permission });
    useFakeSystemUi.setState({ closePermissionDialog: null });
    onClose();
    // A system dialog makes the app inactive, and closing it resumes the app.
    simulateBackground(false);
  }
  return (
    <View style={styles.backdrop}>
      <View style={styles.card}>
        <Text style={[styles.title, styles.content]}>Allow Fuaye to send you notifications?</Text>
        <View style={styles.actions}>
          <SystemButton label="Don’t allow" onPress={() => setPermission('denied')} />
          <SystemButton label="Allow" onPress={() => setPermission('granted')} />
        </View>
      </View>
    </View>
  );
}

/** Draws the system's lock screen and permission dialog over the app. */
export function FakeSystemUi(): ReactElement | null {
  const { isInBackground, closePermissionDialog } = useFakeSystemUi();
  if (isInBackground) return <LockScreen />;
  return closePermissionDialog && <PermissionDialog onClose={closePermissionDialog} />;
}
