import type { i18n as I18n } from 'i18next';
import { selectLanguage } from '../domain/settings';
import type { AppDependencies } from '../services/appDependencies';
import { createInventoryCache } from './cache/inventoryCache';
import { loadEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { loadServerStore, type ServerStore } from './serverStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';
import { createValueStorage } from './valueStorage';

export interface AppStores {
  settings: SettingsStore;
  entitlement: EntitlementStore;
  server: ServerStore;
  overlay: OverlayStore;
}

/** Reads everything that the first frame needs, and keeps `i18n` on the selected language. */
export async function loadAppStores(dependencies: AppDependencies, i18n: I18n): Promise<AppStores> {
  const { storage, device, billing } = dependencies;
  const overlay = createOverlayStore();

  // Reported once: a full disk fails every later save too, and must not hide other toasts.
  let hasReportedStorageError = false;
  function onStorageError(): void {
    if (hasReportedStorageError) return;
    hasReportedStorageError = true;
    const title = i18n.t('errors.storage');
    overlay.setState({ toast: { kind: 'error', title, detail: i18n.t('errors.storageDetail') } });
  }

  const values = createValueStorage(storage, onStorageError);
  const [settings, entitlement] = await Promise.all([
    loadSettingsStore(values, selectLanguage(device.getLanguageCodes())),
    loadEntitlementStore(values, billing),
  ]);
  await i18n.changeLanguage(settings.getState().language);
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const cache = createInventoryCache(storage);
  const server = await loadServerStore(
    { ...dependencies, cache, values, onStorageError },
    settings,
  );
  // A toast's action addresses the records and screens of the session that showed it.
  server.subscribe(({ session }, previous) => {
    if (session !== previous.session && overlay.getState().toast?.action)
      overlay.setState({ toast: null });
  });
  return { settings, entitlement, server, overlay };
}
