const HTTPS_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?([/?#][^\s\\]*)?$/i;

/** Accepts only `https:` URLs without user information. Android opens any other scheme too. */
export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL_PATTERN.test(url);
}
