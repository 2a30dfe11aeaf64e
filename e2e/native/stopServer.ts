/** Set by startServer.ts; Jest shares only globals between its setup and teardown. */
declare const stopApiServer: () => Promise<void>;

export default function stopServer() {
  return stopApiServer();
}
