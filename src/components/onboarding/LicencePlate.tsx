import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

/** A province's number, by which people in Türkiye know it. */
export function LicencePlate({ code }: { code: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={tw`h-9 flex-row self-start overflow-hidden rounded-lg border border-border bg-on-image`}
    >
      <View style={tw`justify-end bg-meetup-fill px-1 pb-0.5`}>
        <AppText variant="tabLabel" weight="bold" color="onMeetup" allowFontScaling={false}>
          TR
        </AppText>
      </View>
      <AppText variant="heading" color="onAccent" allowFontScaling={false} style={tw`self-center px-2.5`}>
        {code}
      </AppText>
    </View>
  );
}
