import { createStore, useStore, type StoreApi } from 'zustand';
import type { Settings } from '@/domain/settings';
import { requiredContext } from '@/lib/required-context';
import { updateSettings } from '@/services/settings';
import type { Diary } from '@/storage/diary';
import { readSettings } from '@/storage/queries/settings';
import { useAction } from './query';

/** Mirrors the stored settings, so that screens read them without waiting. */
export function createSettingsStore(diary: Diary, initial: Settings) {
  const store = createStore(() => initial);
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
