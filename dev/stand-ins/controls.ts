import { createStore } from 'zustand/vanilla';
import type { PlanType } from '@/ports/billing';
import type { LocalNotification, NotificationTarget } from '@/ports/notifications';
import type { PermissionState } from '@/ports/permission';
import type { SleepInterval } from '@/ports/sleep';

export const PERMISSIONS = ['camera', 'location', 'notifications', 'sleep'] as const;
export type PermissionName = (typeof PERMISSIONS)[number];

export interface Subscription {
  plan: PlanType;
  expiresAt: string;
}

/** What the stand-ins will do, and what they have been asked to do. Plain JSON. */
export interface ControlState {
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'pending';
  storeReachable: boolean;
  trialEligible: boolean;
  /** It doesn't renew: once the clock passes `expiresAt` the store reports the free tier. */
  subscription: Subscription | null;
  /** A subscription from another phone, which only `restore` finds. */
  restorable: Subscription | null;
  pendingPlan: PlanType | null;
  manageOpened: number;

  hasPasscode: boolean;
  biometricsName: string | null;
  /** `wait` holds the prompt open until this changes. */
  biometrics: 'match' | 'fail' | 'cancel' | 'lockout' | 'wait';
  /** `ask` lets the person type it, where there is a screen to type on. */
  passcode: 'ask' | 'correct' | 'wrong' | 'cancel';
  lockPrompts: { reason: string; allowPasscode: boolean }[];
  covered: boolean;

  permissions: Record<PermissionName, PermissionState>;
  /** What the person answers when prompted. */
  answers: Record<PermissionName, PermissionState>;
  prompts: Record<PermissionName, number>;
  settingsOpened: number;

  scheduled: LocalNotification[];
  /** A notification tap that the app hasn't received yet. */
  tapped: NotificationTarget | null;

  sleepAvailable: boolean;
  /** `null` gives an ordinary night for every date. */
  sleepIntervals: SleepInterval[] | null;

  airplaneMode: boolean;
  cameraFails: boolean;
  diskFull: boolean;
  keychainFails: boolean;
}

type PerPermission = 'permissions' | 'answers' | 'prompts';
export type ControlPatch = Partial<Omit<ControlState, PerPermission>> & {
  [Key in PerPermission]?: Partial<ControlState[Key]>;
};

const forEachPermission = <T>(value: T): Record<PermissionName, T> => ({
  camera: value,
  location: value,
  notifications: value,
  sleep: value,
});

const DEFAULTS: ControlState = {
  purchaseOutcome: 'succeed',
  storeReachable: true,
  trialEligible: true,
  subscription: null,
  restorable: null,
  pendingPlan: null,
  manageOpened: 0,
  hasPasscode: true,
  biometricsName: 'Face ID',
  biometrics: 'match',
  passcode: 'ask',
  lockPrompts: [],
  covered: false,
  permissions: forEachPermission('unasked'),
  answers: forEachPermission('granted'),
  prompts: forEachPermission(0),
  settingsOpened: 0,
  scheduled: [],
  tapped: null,
  sleepAvailable: true,
  sleepIntervals: null,
  airplaneMode: false,
  cameraFails: false,
  diskFull: false,
  keychainFails: false,
};

export const TRIAL_DAYS = 7;
const PLAN_DAYS: Record<PlanType, number> = { monthly: 30, annual: 365 };
const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

export type Controls = ReturnType<typeof createControls>;

/** The one store that steers every stand-in. */
export function createControls(initial: ControlPatch = {}) {
  const store = createStore(() => DEFAULTS);
  const get = store.getState;
  const set = (patch: ControlPatch) =>
    store.setState((state) => ({
      ...patch,
      permissions: { ...state.permissions, ...patch.permissions },
      answers: { ...state.answers, ...patch.answers },
      prompts: { ...state.prompts, ...patch.prompts },
    }));
  set(initial);

  const startSubscription = (plan: PlanType = 'annual', days = PLAN_DAYS[plan]) =>
    set({
      subscription: { plan, expiresAt: inDays(days) },
      pendingPlan: null,
      trialEligible: false,
    });

  return {
    get,
    set,
    subscribe: store.subscribe,
    startSubscription,
    /** Completes a purchase, by default the pending one. */
    approvePurchase(plan = get().pendingPlan) {
      if (!plan) throw new Error('No purchase is pending');
      startSubscription(plan, get().trialEligible ? TRIAL_DAYS : undefined);
    },
    expireSubscription() {
      const plan = get().subscription?.plan ?? 'annual';
      set({ subscription: { plan, expiresAt: inDays(-1) }, trialEligible: false });
    },
    tapNotification(id: string) {
      const notification = get().scheduled.find((scheduled) => scheduled.id === id);
      if (!notification) throw new Error(`No notification "${id}" is scheduled`);
      set({ tapped: notification.target });
    },
  };
}
