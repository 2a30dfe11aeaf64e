import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Offer } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const MONOGRAMS: Record<Offer['siteId'], string> = {
  biletix: 'Bx',
  biletinial: 'Bi',
  bubilet: 'Bu',
  passo: 'Pa',
  mobilet: 'Mo',
};

export function SiteMonogram({ siteId }: Pick<Offer, 'siteId'>): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`h-9.5 w-9.5 items-center justify-center rounded-chip bg-surface-raised`}>
      <AppText variant="caption" weight="bold" allowFontScaling={false}>
        {MONOGRAMS[siteId]}
      </AppText>
    </View>
  );
}
