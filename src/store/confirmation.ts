import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has content while it closes. */
  request: ConfirmationRequest | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null, resolve: null }));

/** Asks in a bottom sheet. Resolves to false when the user cancels or dismisses it. */
export function confirmAction(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request, resolve }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}
