import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    title: 'Know what’s left on every spool.',
    message:
      'Scan, weigh and log filament on your own Spoolman or FilaMan server. No account, no cloud.',
    tryDemo: 'Try demo',
  },
  de: {
    title: 'Wissen, was noch auf der Spule ist.',
    message:
      'Scanne, wiege und erfasse Filament auf deinem Spoolman- oder FilaMan-Server. Ohne Konto, ohne Cloud.',
    tryDemo: 'Demo ausprobieren',
  },
});
