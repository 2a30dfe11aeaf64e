import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const ABBREVIATION_THRESHOLD = 10_000;

function getDiameter(eventCount: number): number {
  return Math.round(Math.min(50, 32 + 6 * Math.log10(eventCount)));
}

export function ClusterBubble({
  eventCount,
  onPress,
}: {
  eventCount: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const diameter = getDiameter(eventCount);
  const isAbbreviated = eventCount >= ABBREVIATION_THRESHOLD;
  return (
    <Touchable
      label={t('map.clusterLabel', { count: eventCount })}
      onPress={onPress}
      style={tw`rounded-full bg-accent-fill/35 p-1.5`}
    >
      <View
        style={[tw`items-center justify-center rounded-full bg-text`, { width: diameter, height: diameter }]}
      >
        <AppText
          variant={isAbbreviated ? 'tag' : 'label'}
          weight="bold"
          color="background"
          allowFontScaling={false}
        >
          {isAbbreviated ? t('map.thousands', { count: Math.floor(eventCount / 1000) }) : eventCount}
        </AppText>
      </View>
    </Touchable>
  );
}
