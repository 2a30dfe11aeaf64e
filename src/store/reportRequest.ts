import { create } from 'zustand';
import type { NewReport } from '../api/generated';

export interface ReportTarget extends Pick<NewReport, 'targetType' | 'targetId'> {
  /** The name, title or text that identifies the target in the sheet. */
  excerpt: string;
}

interface ReportRequestState {
  /** Kept after closing, so that the sheet keeps its draft. */
  target: ReportTarget | null;
  isOpen: boolean;
}

export const useReportRequestStore = create<ReportRequestState>(() => ({ target: null, isOpen: false }));

export function openReportSheet(target: ReportTarget): void {
  useReportRequestStore.setState({ target, isOpen: true });
}

export function closeReportSheet(): void {
  useReportRequestStore.setState({ isOpen: false });
}
