interface TextSegment {
  text: string;
  /** Set for a link; always http or https. */
  url?: string;
}

/** A link takes balanced parentheses but no trailing punctuation, which belongs to the sentence. */
const LINK_PATTERN =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”»…]|\([^\s<>()]*\)))/i;

export function splitLinks(text: string): TextSegment[] {
  // split() puts each captured link at an odd index.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { text: part, url: normalizeUrl(part) }))
    .filter((segment) => segment.text !== '');
}

/** Android matches a scheme only in lower case, and keyboards capitalise a message's first letter. */
function normalizeUrl(link: string): string {
  return /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
