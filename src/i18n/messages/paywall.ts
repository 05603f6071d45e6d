import { defineMessages } from '../defineMessages';

export const paywall = defineMessages({
  en: {
    productName: 'Spoolsight Pro',
    title: 'Update stock at the printer',
    abilities: {
      usage: { title: 'Log usage and weigh spools', detail: 'Two taps from any spool' },
      editing: {
        title: 'Add and edit everything',
        detail: 'Spools, filaments, manufacturers, locations',
      },
      tags: { title: 'Write NFC tags', detail: 'OpenSpool tags your printer can read' },
      printers: { title: 'See what’s loaded', detail: 'Link spools to your printers' },
    },
    plan: 'Plan',
    plans: {
      yearly: { title: 'Yearly', detail: 'Billed once a year' },
      monthly: { title: 'Monthly', detail: 'Billed every month' },
    },
    continue: 'Continue',
    restore: 'Restore purchases',
    demoTrial: 'Try Pro in the demo',
    demoTrialStarted: 'Pro is on until you leave the demo',
    alwaysFree: 'Browsing and scanning are always free.',
    progress: { purchase: 'Waiting for the store…', restore: 'Looking for purchases…' },
    slow: 'The store is taking a while',
    slowDetail: 'You can close this. We’ll tell you when it answers.',
    alreadyPro: 'You have Spoolsight Pro',
    expired: 'Your subscription has ended',
    unavailable: 'Pro can’t be bought in this version of the app.',
    status: {
      free: 'Browse and scan',
      active: 'Active until {{date}}',
      activeWithoutExpiry: 'Active',
      expired: 'Expired on {{date}}',
    },
    outcomes: {
      purchased: { title: 'Welcome to Spoolsight Pro', detail: 'Everything is unlocked.' },
      restored: { title: 'Subscription restored', detail: 'Everything is unlocked.' },
      nothingToRestore: {
        title: 'Nothing to restore',
        detail: 'This store account has no active subscription.',
      },
      cancelled: { title: 'Purchase cancelled', detail: 'Nothing was changed.' },
      failed: {
        title: 'The store reported a problem',
        detail: 'Your subscription is unchanged. Please try again.',
      },
      unavailable: {
        title: 'Store not available',
        detail: 'Subscriptions can’t be bought or restored here.',
      },
    },
  },
  de: {
    productName: 'Spoolsight Pro',
    title: 'Bestand am Drucker pflegen',
    abilities: {
      usage: { title: 'Erfassen und wiegen', detail: 'Zweimal tippen genügt' },
      editing: {
        title: 'Alles anlegen und bearbeiten',
        detail: 'Spulen, Filamente, Hersteller, Lagerorte',
      },
      tags: { title: 'NFC-Tags beschreiben', detail: 'OpenSpool-Tags für den Drucker' },
      printers: { title: 'Sehen, was eingelegt ist', detail: 'Spulen deinen Druckern zuordnen' },
    },
    plan: 'Laufzeit',
    plans: {
      yearly: { title: 'Jährlich', detail: 'Abrechnung einmal im Jahr' },
      monthly: { title: 'Monatlich', detail: 'Abrechnung jeden Monat' },
    },
    continue: 'Weiter',
    restore: 'Käufe wiederherstellen',
    demoTrial: 'Pro in der Demo testen',
    demoTrialStarted: 'Pro ist aktiv, bis du die Demo beendest',
    alwaysFree: 'Ansehen und Scannen bleiben kostenlos.',
    progress: { purchase: 'Warten auf den Store …', restore: 'Käufe werden gesucht …' },
    slow: 'Der Store braucht etwas länger',
    slowDetail: 'Du kannst diese Ansicht schließen. Wir melden uns, sobald er antwortet.',
    alreadyPro: 'Du hast Spoolsight Pro',
    expired: 'Dein Abo ist abgelaufen',
    unavailable: 'In dieser Version der App lässt sich Pro nicht kaufen.',
    status: {
      free: 'Ansehen und scannen',
      active: 'Aktiv bis {{date}}',
      activeWithoutExpiry: 'Aktiv',
      expired: 'Abgelaufen am {{date}}',
    },
    outcomes: {
      purchased: { title: 'Willkommen bei Spoolsight Pro', detail: 'Alles ist freigeschaltet.' },
      restored: { title: 'Abo wiederhergestellt', detail: 'Alles ist freigeschaltet.' },
      nothingToRestore: {
        title: 'Keine Käufe gefunden',
        detail: 'Zu diesem Store-Konto gibt es kein aktives Abo.',
      },
      cancelled: { title: 'Kauf abgebrochen', detail: 'Es wurde nichts geändert.' },
      failed: {
        title: 'Der Store meldet einen Fehler',
        detail: 'Dein Abo ist unverändert. Bitte versuche es erneut.',
      },
      unavailable: {
        title: 'Store nicht verfügbar',
        detail: 'Abos lassen sich hier weder kaufen noch wiederherstellen.',
      },
    },
  },
});
