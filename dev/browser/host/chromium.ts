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

/** Playwright's launch options for the installed Chromium. */
export function installedChromium(...flags: string[]) {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium isn’t on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath: found, args: [`--disable-features=${DISABLED.join()}`, ...flags] };
}
