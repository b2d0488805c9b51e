import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** Never reached: the tab's requests to it are answered from node_modules. */
const ORIGIN = 'https://fonts.invalid';
const FACES = [
  ['roboto', 400],
  ['roboto', 700],
  ['biz-udpgothic', 400],
  ['noto-emoji', 400],
] as const;

/**
 * A phone has fonts for every script, and a computer may not. This gives the tab Roboto, Japanese
 * and emoji from npm, and returns the style that prints in them.
 */
export async function lendFonts(tab: Page): Promise<string> {
  await tab.route(`${ORIGIN}/*/files/*.woff2`, (route, request) =>
    route.fulfill({
      path: require.resolve(`@fontsource${new URL(request.url()).pathname}`),
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  const faces = FACES.map(([font, weight]) =>
    readFileSync(require.resolve(`@fontsource/${font}/${weight}.css`), 'utf8').replaceAll(
      'url(./',
      `url(${ORIGIN}/${font}/`,
    ),
  );
  return `<style>${faces.join('')} body { font-family: Roboto, 'BIZ UDPGothic', 'Noto Emoji' }</style>`;
}
