import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';
import type { GoogleSignIn } from '../googleSignIn';
import type { BuildSettings } from './buildSettings';

/** The authorization code flow with PKCE. */
export function createGoogleSignIn(clientIds: BuildSettings['googleClientIds']): GoogleSignIn {
  const clientId = Platform.OS === 'ios' ? clientIds.ios : clientIds.android;
  return {
    async requestIdToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        // The server needs only the account id, so neither the profile nor the email scope is requested.
        scopes: ['openid'],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.error?.code !== 'access_denied')
        throw new Error(`Google authorization failed with code (${result.error?.code})`);
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code!,
          extraParams: { code_verifier: request.codeVerifier! },
        },
        discovery,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return idToken;
    },
  };
}
