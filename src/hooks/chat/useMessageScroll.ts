import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { RoomRow } from '../../components/chat/roomRows';

const LATEST_THRESHOLD = 80;
/** Lets the rows be measured first. */
const MARKER_SCROLL_DELAY_MS = 100;

interface MessageScroll {
  listRef: RefObject<FlatList<RoomRow> | null>;
  listProps: Partial<FlatListProps<RoomRow>>;
  isAtLatest: boolean;
  scrollToLatest(): void;
}

/** Scrolling for an inverted list: opens at the new-messages marker and follows the user's own messages. */
export function useMessageScroll(rows: RoomRow[]): MessageScroll {
  const listRef = useRef<FlatList<RoomRow>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const shouldScrollToMarkerRef = useRef(true);
  const markerIndex = rows.findIndex(({ type }) => type === 'unread');
  const latestOwnKey = rows[0]?.type === 'message' && rows[0].isOwn ? rows[0].key : undefined;

  useEffect(() => {
    if (markerIndex < 0 || !shouldScrollToMarkerRef.current) return;
    const timeout = setTimeout(() => {
      shouldScrollToMarkerRef.current = false;
      listRef.current?.scrollToIndex({ index: markerIndex, viewPosition: 1, animated: false });
    }, MARKER_SCROLL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [markerIndex]);

  useEffect(() => {
    if (latestOwnKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestOwnKey]);

  return {
    listRef,
    isAtLatest,
    scrollToLatest: () => listRef.current?.scrollToOffset({ offset: 0 }),
    listProps: {
      initialNumToRender: Math.max(20, markerIndex + 2),
      maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_THRESHOLD },
      scrollEventThrottle: 100,
      onScroll({ nativeEvent }) {
        const isWithinThreshold = nativeEvent.contentOffset.y <= LATEST_THRESHOLD;
        if (!isWithinThreshold) shouldScrollToMarkerRef.current = false;
        setIsAtLatest(isWithinThreshold);
      },
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
    },
  };
}
