// The app's forms import this file, so it must have no imports.

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_POINT_NOTE_LENGTH = 200;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_SUSPENSION_REASON_LENGTH = 300;
export const MAX_QUERY_LENGTH = 100;

/** The length to which every limit applies: Unicode code points after trimming. */
export function getTextLength(text: string): number {
  return [...text.trim()].length;
}

export function isLengthBetween(text: string, minLength: number, maxLength: number): boolean {
  const length = getTextLength(text);
  return length >= minLength && length <= maxLength;
}
