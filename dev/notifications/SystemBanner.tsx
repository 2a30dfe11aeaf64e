import { useState, type ReactElement } from 'react';
import { Image, Pressable, Text, TextInput, View } from 'react-native';
import { i18n } from '../../src/i18n/i18n';
import type { LocalNotification } from '../../src/platform/notificationDisplay';
import { respondToNotification } from './fakeNotificationDisplay';
import { simulateBackground } from './simulateBackground';
import { SystemButton } from './SystemButton';
import { systemStyles as styles } from './systemStyles';

export function SystemBanner({ id, title, body, conversation, payload }: LocalNotification): ReactElement {
  const [replyText, setReplyText] = useState<string | null>(null);

  function openApp(): void {
    simulateBackground(false);
    respondToNotification(id, { action: 'open', payload });
  }

  return (
    <View testID="system-notification" style={styles.card}>
      <Pressable role="button" onPress={openApp} style={styles.content}>
        <Image source={require('../../assets/icon.png')} style={styles.icon} />
        <View style={styles.fill}>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.body}>{body}</Text>
        </View>
      </Pressable>
      {conversation?.canReply && replyText === null && (
        <View style={styles.actions}>
          <SystemButton label={i18n.t('notifications.actions.reply')} onPress={() => setReplyText('')} />
          <SystemButton
            label={i18n.t('notifications.actions.markRead')}
            onPress={() => respondToNotification(id, { action: 'markRead', payload })}
          />
        </View>
      )}
      {replyText !== null && (
        <View style={styles.actions}>
          <TextInput autoFocus value={replyText} onChangeText={setReplyText} style={styles.input} />
          <SystemButton
            label={i18n.t('notifications.actions.send')}
            onPress={() => respondToNotification(id, { action: 'reply', text: replyText, payload })}
          />
        </View>
      )}
    </View>
  );
}
