import { startApiServer } from '../support/apiServer';

export default async function startServer() {
  Object.assign(globalThis, { stopApiServer: await startApiServer() });
}
