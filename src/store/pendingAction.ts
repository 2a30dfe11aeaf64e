let pendingAction: (() => void) | undefined;

/** Remembers the action that a visitor asked for while the sign-in screen is open. */
export function setPendingAction(action: (() => void) | undefined): void {
  pendingAction = action;
}

export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
