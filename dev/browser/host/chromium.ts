import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/**
 * The address bar's popups cost a renderer for every page. Naming them replaces Playwright's own
 * list, so the features that would reach the network are named again.
 */
const DISABLED = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Optimising doesn't pay in a page that lives for seconds, but keeping compiled code does. */
const SHORT_LIVED_PAGES = [
  '--no-maglev',
  '--no-turbofan',
  '--liftoff-only',
  '--no-flush-bytecode',
  '--no-script-streaming',
  '--min-semi-space-size=32',
];

function launchOptions(names: string[], flags: string[] = []) {
  const found =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium isn’t on PATH. Install it, or set CHROMIUM_PATH.');
  // Where there is no graphics card, imitating one is slower than drawing without it.
  const args = ['--disable-gpu', `--disable-features=${DISABLED.join()}`, ...flags];
  return { executablePath: found, args };
}

/** Playwright's launch options for the installed Chromium. */
export const installedChromium = () => launchOptions(NAMES);

/** The same for tests, which want the least work for the processor. */
export const testChromium = () =>
  launchOptions(
    ['chromium-headless-shell', 'chrome-headless-shell', ...NAMES],
    [
      // The headless shell would round each letter's width, which no phone does.
      '--font-render-hinting=none',
      // A context's pages share a renderer, and so the code that it has compiled.
      '--process-per-site',
      `--js-flags=${SHORT_LIVED_PAGES.join(' ')}`,
    ],
  );
