import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { Avatar } from '../../src/components/ui/Avatar';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { useTheme } from '../../src/hooks/useTheme';
import { useAccountPickerStore } from './fakeGoogleSignIn';

const DEV_ACCOUNTS = [
  { sub: 'dev-member', name: 'Ece', role: 'Member' },
  { sub: 'dev-host', name: 'Deniz', role: 'Host' },
  { sub: 'dev-moderator', name: 'Mert', role: 'Moderator' },
];

/** Stands in for Google's account chooser. */
export function AccountPicker(): ReactElement | null {
  const { tw } = useTheme();
  const choose = useAccountPickerStore((state) => state.choose);
  if (!choose) return null;

  return (
    <Modal transparent onRequestClose={() => choose(null)}>
      <View style={tw`flex-1 justify-center bg-image-scrim p-5`}>
        <Card style={tw`p-5`}>
          <AppText role="heading" variant="heading" style={tw`pb-2`}>
            Choose a test account
          </AppText>
          {DEV_ACCOUNTS.map(({ sub, name, role }) => (
            <ListRow
              key={sub}
              title={name}
              subtitle={role}
              leading={<Avatar name={name} />}
              onPress={() => choose(sub)}
            />
          ))}
          <ListRow title="New user" icon={UserPlus} onPress={() => choose(`dev-new-${Date.now()}`)} />
          <Button label="Cancel" variant="secondary" onPress={() => choose(null)} style={tw`mt-3`} />
        </Card>
      </View>
    </Modal>
  );
}
