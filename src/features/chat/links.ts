export interface TextSegment {
  text: string;
  url?: string;
}

/** Excludes trailing punctuation, which belongs to the sentence. */
const LINK_PATTERN = /\b((?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;:!?)\]'"’”])/i;

/** Splits `text` into plain segments and web links. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => {
      const isLink = index % 2 === 1;
      return isLink ? { text: part, url: toUrl(part) } : { text: part };
    })
    .filter((segment) => segment.text !== '');
}

/** Android opens only a lower-case scheme, and keyboards capitalize the start of a message. */
function toUrl(link: string): string {
  return /^www/i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
