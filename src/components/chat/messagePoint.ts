import type { ChatMessage } from '../../api/generated';
import type { Point } from '../../utils/geometry';

/** Undefined unless `message` is a meeting point. */
export function getMessagePoint({ lat, lng }: ChatMessage): Point | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}
