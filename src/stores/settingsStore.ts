import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_LOW_THRESHOLD_G,
  LANGUAGES,
  THEME_PREFERENCES,
  type Language,
  type Settings,
} from '../domain/settings';
import { SPOOL_SORT_ORDERS } from '../domain/spoolSort';
import type { ValueStorage } from './valueStorage';

const SETTINGS_KEY = 'settings';

/** Change a setting with `setState`; every change is persisted. */
export type SettingsStore = StoreApi<Settings>;

export async function loadSettingsStore(
  values: ValueStorage,
  deviceLanguage: Language,
): Promise<SettingsStore> {
  const schema = z.object({
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    language: z.enum(LANGUAGES).catch(deviceLanguage),
    lowThresholdG: z.number().nonnegative().catch(DEFAULT_LOW_THRESHOLD_G),
    demoMode: z.boolean().catch(false),
    spoolSort: z.enum(SPOOL_SORT_ORDERS).catch('lastUsed'),
  });
  const settings = (await values.read(SETTINGS_KEY, schema)) ?? schema.parse({});
  const store = createStore<Settings>(() => settings);
  store.subscribe((changedSettings) => values.write(SETTINGS_KEY, changedSettings));
  return store;
}
