import axios from 'axios';
import { create } from 'zustand';
import type { GoogleSignIn } from '../../src/platform/googleSignIn';

/** `choose` is set while the account picker is open. It takes a Google `sub`, or null to cancel. */
export const useAccountPickerStore = create<{ choose: ((sub: string | null) => void) | null }>(() => ({
  choose: null,
}));

/** Asks the dev server's fake issuer for the ID token of the account chosen in AccountPicker. */
export function createFakeGoogleSignIn(apiUrl: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const sub = await new Promise<string | null>((choose) => useAccountPickerStore.setState({ choose }));
      useAccountPickerStore.setState({ choose: null });
      if (sub === null) return null;
      return (await axios.post<{ idToken: string }>(`${apiUrl}/dev/id-token`, { sub })).data.idToken;
    },
  };
}
