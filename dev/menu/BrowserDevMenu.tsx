import { useState, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { Touchable } from '../../src/components/ui/Touchable';
import { useTheme } from '../../src/hooks/useTheme';
import { DEV_COMMANDS } from './devCommands';

declare global {
  /** Set by the end-to-end tests, to keep the handle out of screenshots. */
  var FUAYE_IS_DEV_MENU_HIDDEN: boolean | undefined;
}

/** Stands in for Expo's dev menu in a browser. Its handle lies within the page margin. */
export function BrowserDevMenu(): ReactElement | null {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (Platform.OS !== 'web' || globalThis.FUAYE_IS_DEV_MENU_HIDDEN) return null;
  const closeMenu = (): void => setIsOpen(false);

  if (!isOpen)
    return (
      <Touchable
        label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={tw`absolute left-0 top-2/3 w-5 py-1`}
      >
        <View style={tw`w-3.5 rounded-r-md bg-surface-raised py-1`}>
          <AppText variant="tabLabel" color="textMuted" style={tw`text-center`}>
            {'D\nE\nV'}
          </AppText>
        </View>
      </Touchable>
    );

  return (
    <Modal transparent onRequestClose={closeMenu}>
      <View style={tw`flex-1 justify-center bg-image-scrim p-5`}>
        <Card style={tw`gap-1 p-5`}>
          <AppText role="heading" variant="heading">
            Dev menu
          </AppText>
          <AppText variant="caption" color="textMuted">
            Follow Lodos Quartet or save Son Perde, then advance a day to get a new date or a price drop.
          </AppText>
          {DEV_COMMANDS.map(({ name, keyCode, callback }) => (
            <ListRow
              key={keyCode}
              title={name}
              subtitle={keyCode.replace('Key', 'Alt+')}
              onPress={() => {
                closeMenu();
                callback();
              }}
            />
          ))}
          <Button label="Close" variant="secondary" onPress={closeMenu} />
        </Card>
      </View>
    </Modal>
  );
}
