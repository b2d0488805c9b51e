/** The server's address for a release, without a trailing slash. Anything but https stops the build. */
export function releaseApiUrl(setting = ''): string {
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'Set API_URL to the https address of the Skin Diary server, with no login or query, ' +
        'such as API_URL=https://api.example.com. See docs/phone.md.',
    );
  }
  return url.href.replace(/\/+$/, '');
}
