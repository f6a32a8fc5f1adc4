const WEB_SCHEME_PATTERN = /^https?:\/\//i;

/** Adds a missing `https://`, and lower-cases the scheme, without which Android opens no link. */
export function normalizeUrl(text: string): string {
  const url = text.trim().replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
  return url === '' || WEB_SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/:@?#]+\.[^\s/:@?#.]+(:\d+)?([/?#]\S*)?$/.test(url);
}

/** Splits a URL for display: "youtube.com" and "watch?v=abc". */
export function splitUrl(url: string): { host: string; path: string } {
  const [host = '', ...segments] = url
    .replace(WEB_SCHEME_PATTERN, '')
    .replace(/^www\./, '')
    .split('/');
  return { host, path: segments.join('/') };
}
