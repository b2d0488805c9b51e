/** Epoch milliseconds. */
export interface SleepInterval {
  start: number;
  end: number;
}

export interface Sleep {
  /** "Apple Health" or "Health Connect". */
  readonly storeName: string;
  /** Never prompts. HealthKit hides a denial, so there `true` means "has been asked". */
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<'granted' | 'denied' | 'unavailable'>;
  /** Time asleep that touches the range, from every source, without awake or in-bed time. */
  asleep(from: Date, to: Date): Promise<SleepInterval[]>;
}
