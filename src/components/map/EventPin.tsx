import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pin } from '../../api/generated';
import { CATEGORY_ICONS } from '../../constants/categories';
import type { ColorRole } from '../../constants/colors';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MAX_FONT_SCALE = 1.2;

const APPEARANCES = {
  listed: { background: 'surface', border: 'accent', foreground: 'text' },
  unpriced: { background: 'surface', border: 'textMuted', foreground: 'textMuted' },
  selected: { background: 'accentFill', border: 'accentFill', foreground: 'onAccent' },
  meetup: { background: 'meetupFill', border: 'meetupFill', foreground: 'onMeetup' },
  selectedMeetup: { background: 'meetupFill', border: 'text', foreground: 'onMeetup' },
} satisfies Record<string, Record<string, ColorRole>>;

interface EventPinProps {
  pin: Pin;
  eventCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function getAppearanceName({ capacity, minPriceKurus }: Pin, isSelected: boolean): keyof typeof APPEARANCES {
  if (capacity !== undefined) return isSelected ? 'selectedMeetup' : 'meetup';
  if (isSelected) return 'selected';
  return minPriceKurus === null ? 'unpriced' : 'listed';
}

/** The category and lowest price at one place; a meetup shows its attendance. The tail marks the coordinate. */
export function EventPin({ pin, eventCount, isSelected, onPress }: EventPinProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatPrice } = useFormatters();
  const { background, border, foreground } = APPEARANCES[getAppearanceName(pin, isSelected)];
  const Icon = CATEGORY_ICONS[pin.category];
  const otherCount = eventCount - 1;

  function getText(): string | null {
    if (pin.capacity !== undefined) return `${pin.attendeeCount} / ${pin.capacity}`;
    if (pin.minPriceKurus === null) return pin.isSoldOut ? t('prices.soldOut') : null;
    return pin.minPriceKurus === 0 ? t('common.free') : formatPrice(pin.minPriceKurus);
  }

  const text = getText();
  const label = [
    t(`common.categories.${pin.category}`),
    text,
    otherCount > 0 && t('map.moreEvents', { count: otherCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const surfaceStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
  };

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw`min-h-11 min-w-11 items-center justify-end pb-1.5`}
    >
      <View
        style={[
          tw.style(
            'flex-row items-center gap-1 rounded-full border-[1.5px]',
            isSelected ? 'px-3 py-1.5' : 'px-2 py-1',
          ),
          surfaceStyle,
        ]}
      >
        <Icon size={isSelected ? 16 : 13} color={colors[foreground]} />
        {text && (
          <AppText {...textProps} variant={isSelected ? 'body' : 'caption'} weight="bold">
            {text}
          </AppText>
        )}
        {otherCount > 0 && <AppText {...textProps} variant="tag" weight="medium">{`+${otherCount}`}</AppText>}
      </View>
      <View
        style={[
          tw`absolute bottom-0.5 h-2.5 w-2.5 border-b-[1.5px] border-r-[1.5px]`,
          surfaceStyle,
          { transform: [{ rotate: '45deg' }] },
        ]}
      />
    </Touchable>
  );
}
