import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  en: {
    syncedAt: 'Synced {{time}}',
    syncing: 'Syncing…',
    notSynced: 'Not synced yet',
    progress: 'Loading spools: {{loaded, number}} of {{total, number}}',
    offline: 'Offline — last synced {{time}}',
    skipped_one: '{{count, number}} record couldn’t be read and is not shown.',
    skipped_other: '{{count, number}} records couldn’t be read and are not shown.',
    demo: 'Demo with sample data',
    connectServer: 'Connect server',
    checkServer: 'Check server settings',
  },
  de: {
    syncedAt: 'Stand {{time}}',
    syncing: 'Wird aktualisiert …',
    notSynced: 'Noch nicht geladen',
    progress: 'Spulen werden geladen: {{loaded, number}} von {{total, number}}',
    offline: 'Offline – Stand {{time}}',
    skipped_one: '{{count, number}} Eintrag war nicht lesbar und wird nicht angezeigt.',
    skipped_other: '{{count, number}} Einträge waren nicht lesbar und werden nicht angezeigt.',
    demo: 'Demo mit Beispieldaten',
    connectServer: 'Server verbinden',
    checkServer: 'Servereinstellungen prüfen',
  },
});
