import { once } from 'node:events';
import { request as createRequest, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { onTestFinished } from 'vitest';

/** Sends `bodyStart` and never ends the body, so only an early refusal resolves. Returns the status. */
export async function postUnfinishedBody(url: string, headers: OutgoingHttpHeaders, bodyStart?: Buffer) {
  const request = createRequest(url, { method: 'POST', headers });
  onTestFinished(() => void request.destroy());
  request.flushHeaders();
  if (bodyStart) request.write(bodyStart);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  response.resume();
  return response.statusCode;
}
