import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text once typing pauses; empty as soon as the field is. */
  query: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  return { text, setText, query: text.trim() && debouncedText };
}
