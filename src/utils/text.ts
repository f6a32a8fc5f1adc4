function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Joins the non-empty parts of a detail line, such as "Oak Barn · Otley · 15 km". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a band name such as "The Night Owls" whole. */
export function getFirstName(displayName: string): string {
  const [firstWord = ''] = splitWords(displayName);
  return /^(the|dj|mc)$/i.test(firstWord) ? displayName.trim() : firstWord;
}

export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = splitWords(displayName);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Splits free text into list items, one per non-empty line, without typed bullets. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);
}
