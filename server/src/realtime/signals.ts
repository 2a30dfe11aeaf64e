import { randomUUID } from 'node:crypto';
import type { ServerFrame } from './frames.ts';

export const SIGNAL_CHANNEL = 'realtime';

/** A NOTIFY payload must be shorter than 8,000 bytes, including the chunk's header. */
const CHUNK_LENGTH = 7900;

export interface FrameDelivery {
  userIds: string[];
  frame: ServerFrame;
}

export type SocketSelector = { userId: string } | { sessionId: string };

/** An instruction from one server process to all of them. */
export type Signal =
  | { type: 'message'; messageId: string }
  | { type: 'frames'; deliveries: FrameDelivery[] }
  | { type: 'close'; selector: SocketSelector };

/** Chunks of `id:remainingCount:base64`. The id keeps PostgreSQL from merging equal payloads. */
export function encodeSignal(signal: Signal): string[] {
  const id = randomUUID();
  const encoded = Buffer.from(JSON.stringify(signal)).toString('base64');
  const chunkCount = Math.ceil(encoded.length / CHUNK_LENGTH);
  return Array.from(
    { length: chunkCount },
    (_, index) =>
      `${id}:${chunkCount - index - 1}:${encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)}`,
  );
}

/** Returns the signal at its last chunk. PostgreSQL delivers a transaction's payloads consecutively. */
export function createSignalDecoder(): (payload: string) => Signal | undefined {
  let chunks: string[] = [];
  return (payload) => {
    const [, remainingCount, chunk = ''] = payload.split(':');
    chunks.push(chunk);
    if (remainingCount !== '0') return undefined;
    const encoded = chunks.join('');
    chunks = [];
    return JSON.parse(Buffer.from(encoded, 'base64').toString()) as Signal;
  };
}
