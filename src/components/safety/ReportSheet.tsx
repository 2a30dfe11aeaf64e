import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../store/session';
import { closeReportSheet, useReportRequestStore, type ReportTarget } from '../../store/reportRequest';
import { Sheet } from '../ui/Sheet';
import { ReportForm, type ReportDraft } from './ReportForm';

/** Holds the draft outside the sheet, whose content unmounts when it is swiped away. */
function TargetSheet({ target, isOpen }: { target: ReportTarget; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<ReportDraft>({ note: '' });
  return (
    <Sheet
      title={t(`safety.report.titles.${target.targetType}`)}
      isOpen={isOpen}
      onClose={closeReportSheet}
      hasTrailingInput
    >
      <ReportForm target={target} draft={draft} onChange={setDraft} />
    </Sheet>
  );
}

/** Shows the request made with `openReportSheet`. It is mounted at the root, so it outlives the reported row. */
export function ReportSheet(): ReactElement | null {
  const { target, isOpen } = useReportRequestStore();
  const member = useMember();
  if (!target || !member) return null;
  return <TargetSheet key={`${member.id}:${target.targetId}`} target={target} isOpen={isOpen} />;
}
