const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;

/** Validates the API address of a release build. */
export function parseApiUrl(apiUrl = ''): string {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  return apiUrl;
}
