import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ServerFrame } from '../../src/realtime/frames.ts';
import { publishFrame } from '../../src/realtime/publish.ts';
import type { TestMember } from './factories.ts';
import type { TestServer } from './testServer.ts';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;
export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

const WAIT_OPTIONS = { timeout: 15_000, interval: 5 };

/** An unauthenticated socket that records every frame and closes when the test ends. */
export async function openSocket(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const sendFrame = (frame: object) => socket.send(JSON.stringify(frame));
  const listFrames = <Type extends ServerFrame['type']>(type: Type) =>
    frames.filter((frame): frame is FrameOf<Type> => frame.type === type);

  /** Resolves with the `count`th frame of `type`. */
  const waitForFrame = <Type extends ServerFrame['type']>(type: Type, count = 1) =>
    vi.waitUntil(() => listFrames(type)[count - 1], WAIT_OPTIONS);

  /** Sends `frame` and resolves with its `ack` or `error` frame. */
  function requestReply(frame: object, clientMessageId: string = randomUUID()) {
    const startIndex = frames.length;
    sendFrame({ ...frame, clientMessageId });
    return vi.waitUntil(
      () =>
        frames
          .slice(startIndex)
          .find((reply) => 'clientMessageId' in reply && reply.clientMessageId === clientMessageId),
      WAIT_OPTIONS,
    );
  }

  async function requestMessage(frame: object) {
    const reply = await requestReply(frame);
    expect(reply.type).toBe('ack');
    return (reply as FrameOf<'ack'>).message;
  }

  const listTexts = () => listFrames('message').map(({ message }) => message.text);
  return { socket, closeCode, sendFrame, listFrames, listTexts, waitForFrame, requestReply, requestMessage };
}

export async function connectMember(server: { url: string }, { token }: { token: string }) {
  const client = await openSocket(server);
  client.sendFrame({ type: 'auth', token });
  await client.waitForFrame('ready');
  return client;
}

/** Frames arrive in commit order, so after this marker everything committed earlier has been delivered. */
export async function flushFrames(server: TestServer, member: TestMember, client: TestSocket) {
  const markerCount = client.listFrames('pong').length + 1;
  await publishFrame(server.database, [member.id], { type: 'pong' });
  await client.waitForFrame('pong', markerCount);
}
