import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportReason } from '../../api/generated';
import { REASON_ICONS, REPORT_REASONS } from '../../constants/moderation';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Touchable } from '../ui/Touchable';

interface ReasonPickerProps {
  selectedReason: ReportReason | undefined;
  onSelect: (reason: ReportReason) => void;
  error?: string;
}

export function ReasonPicker({ selectedReason, onSelect, error }: ReasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  return (
    <Field label={t('safety.report.reason')} error={error}>
      <Card
        role="radiogroup"
        aria-label={t('safety.report.reason')}
        style={tw.style(Boolean(error) && 'border-danger')}
      >
        {REPORT_REASONS.map((reason, index) => {
          const isSelected = reason === selectedReason;
          const Icon = REASON_ICONS[reason];
          const Indicator = isSelected ? CircleCheck : Circle;
          const color = isSelected ? colors.accent : colors.textMuted;
          return (
            <Touchable
              key={reason}
              role="radio"
              label={t(`safety.reasons.${reason}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(reason)}
              style={tw.style(
                'min-h-12 flex-row items-center gap-3 px-3.5 py-1.5',
                index > 0 && 'border-t border-border',
                isSelected && 'bg-accent-soft',
              )}
            >
              <Icon size={19} color={color} />
              <AppText weight="medium" style={tw`flex-1`}>
                {t(`safety.reasons.${reason}`)}
              </AppText>
              <Indicator size={20} color={color} />
            </Touchable>
          );
        })}
      </Card>
    </Field>
  );
}
