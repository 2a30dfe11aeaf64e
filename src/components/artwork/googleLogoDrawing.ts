export const GOOGLE_LOGO_DRAWING = `<svg viewBox="0 0 48 48"><g fill="none" stroke-width="9.4">
  <path stroke="#EA4335" d="M6.8 16.3A18.8 18.8 0 0 1 37.1 10.5"/>
  <path stroke="#FBBC05" d="M7.2 32.5A18.8 18.8 0 0 1 7.2 15.5"/>
  <path stroke="#34A853" d="M36.6 38A18.8 18.8 0 0 1 7.1 32.2"/>
  <path stroke="#4285F4" d="M24 24.4H42.8A18.8 18.8 0 0 1 36.3 38.2"/>
</g></svg>`;
