import type { Query, QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import {
  getChatRoom,
  listMessageChanges,
  listMessages,
  type ChatRoom,
  type MessagePage,
  type ServerFrame,
} from '../api/generated';
import type { Client } from '../api/generated/client';
import { getProblem } from '../api/problem';
import type { SocketClient } from '../api/socketClient';
import {
  addOlderPage,
  createHistory,
  listHistoryMessages,
  mergeEntries,
  trimHistory,
  type ChatHistory,
  type HistoryEntry,
} from './chatHistory';

const PAGE_SIZE = 50;
export const MAX_CACHED_ROOM_COUNT = 15;

export const chatKeys = {
  all: ['chats'] as const,
  list: ['chats', 'list'] as const,
  rooms: ['chats', 'room'] as const,
  room: (eventId: string) => ['chats', 'room', eventId] as const,
  histories: ['chats', 'history'] as const,
  history: (eventId: string) => ['chats', 'history', eventId] as const,
};

function getFrameEntry(frame: ServerFrame): HistoryEntry | undefined {
  return frame.type === 'message' || frame.type === 'message_removed' || frame.type === 'ack'
    ? frame.message
    : undefined;
}

/** Null replaces the cached data of a room to which the user has no access. */
function convertRefusalToNull(error: unknown): null {
  if (getProblem(error)?.code === 'not_attending') return null;
  throw error;
}

function getLastMessageTime({ state }: Query): number {
  const history = state.data as ChatHistory | null | undefined;
  return Date.parse((history && listHistoryMessages(history).at(-1)?.createdAt) ?? '') || 0;
}

/** Keeps the cached rooms equal to the server's, from HTTP responses and socket frames. */
export class ChatCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly socket: SocketClient,
    private readonly client: Client,
  ) {}

  getRoomOptions(eventId: string): UseQueryOptions<ChatRoom | null> {
    return {
      queryKey: chatKeys.room(eventId),
      queryFn: ({ signal }) =>
        getChatRoom({ client: this.client, path: { id: eventId }, signal }).then(
          ({ data }) => data,
          convertRefusalToNull,
        ),
      staleTime: 0,
      meta: { persist: true },
    };
  }

  getHistoryOptions(eventId: string): UseQueryOptions<ChatHistory | null> {
    return {
      queryKey: chatKeys.history(eventId),
      queryFn: ({ signal }) => this.syncHistory(eventId, signal).catch(convertRefusalToNull),
      // The merge already keeps unchanged messages; sharing by array index would copy them all after a prepend.
      structuralSharing: false,
      staleTime: 0,
      meta: { persist: true },
    };
  }

  async loadOlderMessages(eventId: string): Promise<void> {
    const cursor = this.getHistory(eventId)?.firstSequence;
    if (!cursor) return;
    const page = await this.fetchPage(eventId, cursor);
    this.updateHistory(eventId, (history) =>
      history.firstSequence === cursor && history.visibilityKey === page.visibilityKey
        ? addOlderPage(history, page)
        : history,
    );
  }

  /** Trims the history, unless a screen still shows it. */
  releaseHistory(eventId: string): void {
    if (
      !this.queryClient
        .getQueryCache()
        .find({ queryKey: chatKeys.history(eventId) })
        ?.isActive()
    )
      this.updateHistory(eventId, trimHistory);
  }

  async applyFrame(frame: ServerFrame, userId: string): Promise<void> {
    const entry = getFrameEntry(frame);
    if (entry) return this.applyEntry(entry, userId);
    switch (frame.type) {
      case 'ready':
      case 'resync':
        return this.catchUpRooms();
      case 'read':
        return this.applyReadPosition(
          frame.eventId,
          frame.userId === userId ? 'lastReadSequence' : 'othersReadSequence',
          frame.sequence,
        );
      case 'room_revoked':
        return this.eraseRoom(frame.eventId);
      case 'rooms_reset':
        return this.queryClient.resetQueries({ queryKey: chatKeys.all });
      default:
        return;
    }
  }

  /** Frames are collected during the requests, because a response can be older than a frame that overtook it. */
  private async syncHistory(eventId: string, signal: AbortSignal): Promise<ChatHistory> {
    const liveEntries: HistoryEntry[] = [];
    const unsubscribe = this.socket.subscribeToFrames((frame) => {
      const entry = getFrameEntry(frame);
      if (entry?.eventId === eventId) liveEntries.push(entry);
    });
    try {
      const history =
        (await this.fetchChanges(eventId, signal)) ??
        createHistory(await this.fetchPage(eventId, undefined, signal));
      return mergeEntries(history, liveEntries);
    } finally {
      unsubscribe();
    }
  }

  /** Undefined when there is no cached history, or it cannot be brought up to date. */
  private async fetchChanges(eventId: string, signal: AbortSignal): Promise<ChatHistory | undefined> {
    const after = this.getHistory(eventId)?.changeSequence;
    if (after === undefined) return undefined;
    const { data } = await listMessageChanges({
      client: this.client,
      path: { id: eventId },
      query: { after },
      signal,
    });
    const history = this.getHistory(eventId);
    if (!data.isComplete || data.visibilityKey !== history?.visibilityKey) return undefined;
    return { ...mergeEntries(history, data.items), changeSequence: data.changeSequence };
  }

  private async fetchPage(eventId: string, cursor?: number, signal?: AbortSignal): Promise<MessagePage> {
    const query = { cursor, limit: PAGE_SIZE };
    return (await listMessages({ client: this.client, path: { id: eventId }, query, signal })).data;
  }

  private async applyEntry(entry: HistoryEntry, userId: string): Promise<void> {
    const { eventId } = entry;
    this.updateHistory(eventId, (history) => mergeEntries(history, [entry]));
    this.releaseHistory(eventId);
    if (entry.kind === 'text') return;
    const isOwnJoin = entry.kind === 'system' && entry.systemCode === 'joined' && entry.senderId === userId;
    await Promise.all([
      this.restartQueries(chatKeys.room(eventId)),
      isOwnJoin && this.restartQueries(chatKeys.history(eventId)),
    ]);
  }

  private applyReadPosition(
    eventId: string,
    field: 'lastReadSequence' | 'othersReadSequence',
    sequence: number,
  ): void {
    this.queryClient.setQueryData<ChatRoom | null>(chatKeys.room(eventId), (room) =>
      room && sequence > room[field] ? { ...room, [field]: sequence } : undefined,
    );
  }

  /** Also updates closed rooms, so that their offline copies follow removals, blocks and lost access. */
  private async catchUpRooms(): Promise<void> {
    const histories = this.queryClient.getQueryCache().findAll({ queryKey: chatKeys.histories });
    histories.sort((first, second) => getLastMessageTime(second) - getLastMessageTime(first));
    await Promise.all([
      this.restartQueries(chatKeys.rooms),
      ...histories.map(async (query, index) => {
        const eventId = String(query.queryKey[2]);
        if (!query.isActive() && (index >= MAX_CACHED_ROOM_COUNT || !query.state.data))
          return this.evictRoom(eventId);
        await this.queryClient.cancelQueries({ queryKey: query.queryKey });
        await this.queryClient.prefetchQuery(this.getHistoryOptions(eventId));
        this.releaseHistory(eventId);
        if (this.getHistory(eventId) === null) await this.eraseRoom(eventId);
      }),
    ]);
  }

  private evictRoom(eventId: string): void {
    for (const queryKey of [chatKeys.room(eventId), chatKeys.history(eventId)])
      this.queryClient.removeQueries({ queryKey, type: 'inactive' });
  }

  private async eraseRoom(eventId: string): Promise<void> {
    const filters = { queryKey: chatKeys.all, predicate: ({ queryKey }: Query) => queryKey[2] === eventId };
    await this.queryClient.cancelQueries(filters);
    this.queryClient.setQueriesData(filters, null);
  }

  /** Invalidation alone would let a first fetch that is already running finish with older data. */
  private async restartQueries(queryKey: QueryKey): Promise<void> {
    await this.queryClient.cancelQueries({ queryKey });
    await this.queryClient.invalidateQueries({ queryKey });
  }

  private getHistory(eventId: string): ChatHistory | null | undefined {
    return this.queryClient.getQueryData(chatKeys.history(eventId));
  }

  private updateHistory(eventId: string, update: (history: ChatHistory) => ChatHistory): void {
    const history = this.getHistory(eventId);
    const updatedHistory = history && update(history);
    if (updatedHistory !== history) this.queryClient.setQueryData(chatKeys.history(eventId), updatedHistory);
  }
}
