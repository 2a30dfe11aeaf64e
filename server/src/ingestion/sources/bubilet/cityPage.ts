import { load } from 'cheerio/slim';
import { z } from 'zod';
import { itemsSchema, parseJson } from '../parsing/schemas.ts';

const CHUNK_PATTERN = /^\s*self\.__next_f\.push\((.*)\);?\s*$/s;
const chunkSchema = z.tuple([z.literal(1), z.string()]);

/** Reads the event array from the page's React Server Components stream, where it spans several chunks. */
export function extractCityEvents(html: string, citySlug: string): unknown[] {
  const $ = load(html);
  const stream = $('script')
    .toArray()
    .map((script) => parseJson(CHUNK_PATTERN.exec($(script).text())?.[1] ?? ''))
    .map((chunk) => chunkSchema.safeParse(chunk).data?.[1] ?? '')
    .join('')
    .replaceAll('"$undefined"', 'null');
  return stream
    .split(`"citySlug":"${citySlug}","events":`)
    .slice(1)
    .flatMap((text) => itemsSchema.safeParse(parseJson(sliceLeadingArray(text))).data ?? []);
}

/** Returns the JSON array at the start of `text`, or an empty string when it is not closed. */
function sliceLeadingArray(text: string): string {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && character === '[') depth++;
    else if (!isInString && character === ']' && --depth === 0) return text.slice(0, index + 1);
  }
  return '';
}
