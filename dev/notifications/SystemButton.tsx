import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { systemStyles } from './systemStyles';

export function SystemButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={systemStyles.button}>
      <Text style={systemStyles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}
