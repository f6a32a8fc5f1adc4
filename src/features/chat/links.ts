import { normalizeUrl } from '@/utils/urls';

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
      return isLink ? { text: part, url: normalizeUrl(part) } : { text: part };
    })
    .filter((segment) => segment.text !== '');
}
