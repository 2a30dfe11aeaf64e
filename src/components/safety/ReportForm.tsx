import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getTextLength, MAX_REPORT_NOTE_LENGTH } from '../../schemas/textLimits';
import { useCreateReport } from '../../services/moderation';
import { useIsOffline } from '../../store/connectivity';
import { closeReportSheet, type ReportTarget } from '../../store/reportRequest';
import { showToast } from '../../utils/toast';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { OfflineBanner } from '../ui/OfflineBanner';
import { TextField } from '../ui/TextField';
import { Excerpt } from './Excerpt';
import { ReasonPicker } from './ReasonPicker';

export interface ReportDraft {
  reason?: ReportReason;
  note: string;
}

interface ReportFormProps {
  target: ReportTarget;
  draft: ReportDraft;
  onChange: (draft: ReportDraft) => void;
}

export function ReportForm({ target, draft, onChange }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const report = useCreateReport();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // The input is uncontrolled, because a value that passes through the sheet's portal lags behind typing.
  const [initialNote] = useState(draft.note);
  const { reason, note } = draft;
  const isNoteTooLong = getTextLength(note) > MAX_REPORT_NOTE_LENGTH;

  function submitReport(): void {
    setIsSubmitted(true);
    if (!reason || isNoteTooLong) return;
    report.mutate(
      { targetType: target.targetType, targetId: target.targetId, reason, note },
      {
        onSuccess() {
          closeReportSheet();
          onChange({ note: '' });
          showToast('success', t('safety.report.done'));
        },
      },
    );
  }

  return (
    <View style={tw`gap-3`}>
      <Excerpt text={target.excerpt} />
      <ReasonPicker
        selectedReason={reason}
        onSelect={(selectedReason) => onChange({ note, reason: selectedReason })}
        error={isSubmitted && !reason ? t('safety.report.reasonMissing') : undefined}
      />
      <TextField
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        multiline
        isCompact
        defaultValue={initialNote}
        onChangeText={(text) => onChange({ reason, note: text })}
        error={isNoteTooLong ? t('safety.tooLong', { max: MAX_REPORT_NOTE_LENGTH }) : undefined}
      />
      <OfflineBanner message={t('safety.offline')} style={tw`m-0`} />
      {report.error && !isOffline && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(report.error)} />
      )}
      <Button
        label={t('safety.report.send')}
        isDisabled={isOffline}
        isLoading={report.isPending}
        onPress={submitReport}
      />
      <AppText variant="caption" color="textMuted" style={tw`text-center`}>
        {t('safety.report.privacy')}
      </AppText>
    </View>
  );
}
