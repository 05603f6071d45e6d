import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const openSettings = (app: PreviewApp): Promise<void> => app.openTab('Settings');

export const scenes: Scene[] = [
  { name: 'top', show: openSettings },
  {
    name: 'end',
    async show(app) {
      await openSettings(app);
      await app.scrollBy(2000);
    },
  },
  {
    name: 'demo',
    scenario: { isConnected: false, isPro: false, settings: { demoMode: true } },
    show: openSettings,
  },
  {
    name: 'threshold-error',
    scenario: { isPro: false },
    async show(app) {
      await openSettings(app);
      await app.typeInto(app.t('settings.threshold.label'), '1.2.3');
      await app.scrollBy(300);
    },
  },
  {
    name: 'disconnect',
    async show(app) {
      await openSettings(app);
      await app.tap(app.t('settings.server.disconnect'));
    },
  },
];
