import type { BrowserContext, ConsoleMessage, WebError } from '@playwright/test';

/** What libraries say only because they run on the web. */
const NOT_OURS = [
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"(text)?shadow\*" style props are deprecated/i,
  // An exported development build looks for Metro.
  /^WebSocket connection to .*\/(hot|message)' failed/,
  /Blocked aria-hidden on an element/,
];

export function watchConsole(context: BrowserContext, apiUrl: string) {
  const allowed = [...NOT_OURS];
  const heard = new Set<string>();

  const onError = (event: WebError) => heard.add(event.error().stack || String(event.error()));
  function onMessage(message: ConsoleMessage) {
    // Chromium itself logs each API call that fails, which tests arrange on purpose.
    if (message.location().url.startsWith(apiUrl)) return;
    if (['error', 'warning'].includes(message.type())) heard.add(message.text());
  }
  context.on('weberror', onError).on('console', onMessage);

  return {
    stop: () => void context.off('weberror', onError).off('console', onMessage),
    allow: (pattern: RegExp) => void allowed.push(pattern),
    complaints: () => [...heard].filter((text) => !allowed.some((pattern) => pattern.test(text))),
  };
}
