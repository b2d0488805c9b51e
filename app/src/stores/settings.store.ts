import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '@/domain/settings';
import { requiredContext } from '@/lib/required-context';
import { updateSettings } from '@/services/settings';
import type { Diary } from '@/storage/diary';
import { readSettings } from '@/storage/queries/settings';
import { useAction } from './query';

const stores = new WeakMap<Diary, StoreApi<Settings>>();

/**
 * Mirrors the stored settings, so that screens read them without waiting. It lasts as long as its
 * diary: Android can rebuild the screens hours after `initial` was read.
 */
export function settingsStoreOf(diary: Diary, initial: Settings): StoreApi<Settings> {
  const existing = stores.get(diary);
  if (existing) return existing;

  const store = createStore(() => initial);
  stores.set(diary, store);
  diary.onChange(async (changed) => {
    if (changed.includes('settings')) store.setState(await diary.read(readSettings));
  });
  return store;
}

const [SettingsContext, useSettingsStore] = requiredContext<StoreApi<Settings>>('Settings');
export { SettingsContext };

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(useSettingsStore(), select);
}

export function useUpdateSettings() {
  return useAction(updateSettings);
}
