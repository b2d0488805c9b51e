import type { BrowserContextOptions } from '@playwright/test';

/** `insets` are the status bar and the home bar. */
export const SCREENS = {
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  430: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};
export type ScreenWidth = keyof typeof SCREENS;

export const PHONE = {
  viewport: SCREENS[390].viewport,
  locale: 'en-GB',
  permissions: ['geolocation'],
  geolocation: { latitude: 52.5163, longitude: 13.3777 },
} satisfies BrowserContextOptions;
