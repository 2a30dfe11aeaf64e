import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { View } from 'react-native';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import type { StripContent } from './stripContent';

export function EventStrip({ content }: { content: StripContent }): ReactElement {
  const { tw, colors } = useTheme();
  const { tone, icon: Icon, label, value, isLowestPrice, previousPrice } = content;
  const { background, foreground } = TONES[tone];
  const valueText = (
    <AppText
      variant={tone === 'neutral' ? 'label' : 'cardTitle'}
      weight="bold"
      color={foreground}
      isTabular={tone !== 'meetup'}
    >
      {value}
    </AppText>
  );

  return (
    <View
      style={[
        tw`min-h-9.5 flex-row items-center gap-1.5 rounded-chip px-3 py-1`,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon size={16} color={colors[foreground]} />
      <AppText variant="caption" weight="medium" color={foreground} numberOfLines={2} style={tw`flex-1`}>
        {label}
      </AppText>
      {previousPrice ? (
        <AppText variant="caption" color="textMuted" isTabular style={tw`line-through`}>
          {previousPrice}
        </AppText>
      ) : null}
      {isLowestPrice && !previousPrice ? (
        <AppText variant="caption" weight="medium" color={foreground}>
          <Trans i18nKey="prices.fromPrice" components={{ price: valueText }} values={{ price: value }} />
        </AppText>
      ) : (
        valueText
      )}
    </View>
  );
}
