import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UNLIMITED_RATES } from '../../dev/unlimitedRates.ts';
import { connectMember, openSocket, type TestSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createJsonTexts, createMutatedValues, openApiDocument, SEED } from './arbitraries.ts';
import { createFixture } from './fixture.ts';

const server = await startTestServer(UNLIMITED_RATES);

const frameSchemas = openApiDocument.components.schemas.ClientFrame!.oneOf!.map((schema) => ({
  type: schema.properties!.type!.const,
  schema,
}));

function listErrorCodes(client: TestSocket) {
  return client.listFrames('error').map(({ code }) => code);
}

describe.each(frameSchemas)('a $type frame causes no internal error', { timeout: 120_000 }, ({ schema }) => {
  it('on an authenticated socket', async () => {
    const { member, known } = await createFixture(server);
    const client = await connectMember(server, member);
    const frames = fc.oneof(
      { weight: 10, arbitrary: createJsonTexts(createMutatedValues(schema, known)) },
      fc.uint8Array(),
    );

    await fc.assert(
      fc.asyncProperty(frames, async (frame) => {
        client.socket.send(frame);
        // Frames are handled in order, so this one's refusal follows the reply to `frame`.
        await client.requestReply({ type: 'marker' });
        expect(listErrorCodes(client)).not.toContain('internal_error');
      }),
      { seed: SEED, numRuns: 100, endOnFailure: true },
    );
  });

  it('as the first frame', async () => {
    const frames = createJsonTexts(createMutatedValues(schema, { uuid: [] }));

    await fc.assert(
      fc.asyncProperty(frames, async (frame) => {
        const client = await openSocket(server);
        client.socket.send(frame);
        expect((await client.waitForFrame('error')).code).toMatch(/^(invalid_input|unauthorized)$/);
      }),
      { seed: SEED, numRuns: 15, endOnFailure: true },
    );
  });
});
