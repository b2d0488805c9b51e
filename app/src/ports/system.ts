export interface Locale {
  /** BCP 47, such as "en-GB". */
  tag: string;
  /** ISO 3166, such as "GB". */
  region: string | null;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
  /** The phone's own switch, which can differ from the custom of its region. */
  uses24HourClock: boolean;
}

export interface System {
  readonly appVersion: string;
  locale(): Locale;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  haptic(kind: 'select' | 'success' | 'error'): void;
  hideSplash(): void;
}
