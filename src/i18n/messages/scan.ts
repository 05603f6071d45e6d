import { defineMessages } from '../defineMessages';

export const scan = defineMessages({
  en: {
    overline: 'QR label or NFC tag',
    hint: 'Point at a spool’s label',
    lookingUp: 'Checking your server…',
    turnTorchOn: 'Turn torch on',
    turnTorchOff: 'Turn torch off',
    readNfc: 'Read NFC',
    enterId: 'Enter ID',
    openSpool: 'Open spool',
    record: { spool: 'Spool #{{id}}', filament: 'Filament #{{id}}' },
    unrecognized: 'Unrecognised code',
    unrecognizedDetail: 'This isn’t a spool or filament label.',
    notFound: 'Not found',
    notFoundDetail: '{{record}} isn’t in your inventory.',
    notChecked: 'Couldn’t check',
    notCheckedDetail: '{{record}} isn’t on this phone, and your server can’t be reached.',
    camera: {
      undetermined: {
        title: 'Scan a spool’s label',
        message: 'Spoolsight uses the camera only to read QR codes. It takes no photos.',
        action: 'Turn on camera',
      },
      denied: {
        title: 'Camera access is off',
        message: 'Allow it in your phone’s settings to scan labels, or enter the spool’s ID.',
        action: 'Open settings',
      },
      failed: {
        title: 'The camera didn’t start',
        message: 'Another app may be using it. Try again, or enter the spool’s ID.',
        action: 'Retry',
      },
    },
    manual: {
      title: 'Enter ID',
      field: 'Spool ID',
      help: 'The number after # on the label.',
      invalid: 'Enter the spool’s number, such as 12.',
    },
    tagTitle: 'NFC tag',
    content: {
      spoolReference: {
        title: 'Names spool #{{id}}',
        detail: 'Another app wrote this. Check that it is the right spool.',
      },
      locationReference: { title: 'Location tag', detail: 'It marks “{{location}}”, not a spool.' },
      damaged: {
        title: 'Damaged content',
        detail: 'Writing was probably interrupted. You can write it again from its spool.',
      },
      unrecognized: {
        title: 'Not an OpenSpool tag',
        detail: 'It holds other data, but can still be linked.',
      },
      blank: { title: 'Blank tag', detail: 'It holds no data yet, but can already be linked.' },
      unreadable: {
        title: 'Content not readable',
        detail: 'It may be a manufacturer’s own tag. It can still be linked.',
      },
    },
    matches: {
      title_one: '{{count, number}} spool has this tag',
      title_other: '{{count, number}} spools have this tag',
      message: 'Tag {{uid}} was linked more than once. Choose the spool to open.',
    },
    candidates: {
      title: 'Which spool is it?',
      message: 'No spool is linked to this tag yet.',
      search: 'Search all spools',
      nearestColor: 'Nearest colour',
      suggested: 'named on the tag',
    },
    choice: {
      title: 'Link the tag to this spool?',
      message: 'Reading the tag will then open this spool. What is written on the tag stays.',
      openOnly: 'Just open the spool',
    },
  },
  de: {
    overline: 'QR-Etikett oder NFC-Tag',
    hint: 'Richte die Kamera auf das Etikett',
    lookingUp: 'Dein Server wird abgefragt …',
    turnTorchOn: 'Licht einschalten',
    turnTorchOff: 'Licht ausschalten',
    readNfc: 'NFC lesen',
    enterId: 'ID eingeben',
    openSpool: 'Spule öffnen',
    record: { spool: 'Spule #{{id}}', filament: 'Filament #{{id}}' },
    unrecognized: 'Unbekannter Code',
    unrecognizedDetail: 'Das ist kein Spulen- oder Filament-Etikett.',
    notFound: 'Nicht gefunden',
    notFoundDetail: '{{record}} ist nicht in deinem Bestand.',
    notChecked: 'Prüfen nicht möglich',
    notCheckedDetail: '{{record}} ist nicht auf diesem Handy und dein Server ist nicht erreichbar.',
    camera: {
      undetermined: {
        title: 'Etikett scannen',
        message: 'Spoolsight liest mit der Kamera nur QR-Codes und macht keine Fotos.',
        action: 'Kamera einschalten',
      },
      denied: {
        title: 'Kein Kamerazugriff',
        message: 'Erlaube ihn in den Einstellungen deines Handys oder gib die ID der Spule ein.',
        action: 'Einstellungen öffnen',
      },
      failed: {
        title: 'Die Kamera startet nicht',
        message:
          'Vielleicht nutzt sie gerade eine andere App. Du kannst auch die ID der Spule eingeben.',
        action: 'Wiederholen',
      },
    },
    manual: {
      title: 'ID eingeben',
      field: 'Spulen-ID',
      help: 'Die Zahl hinter # auf dem Etikett.',
      invalid: 'Gib die Nummer der Spule ein, etwa 12.',
    },
    tagTitle: 'NFC-Tag',
    content: {
      spoolReference: {
        title: 'Verweist auf Spule #{{id}}',
        detail: 'Das hat eine andere App geschrieben. Prüfe, ob es die richtige Spule ist.',
      },
      locationReference: {
        title: 'Lagerort-Tag',
        detail: 'Er kennzeichnet „{{location}}“, keine Spule.',
      },
      damaged: {
        title: 'Inhalt beschädigt',
        detail:
          'Das Schreiben wurde wohl unterbrochen. Du kannst ihn bei seiner Spule neu beschreiben.',
      },
      unrecognized: {
        title: 'Kein OpenSpool-Tag',
        detail: 'Er enthält andere Daten, lässt sich aber verknüpfen.',
      },
      blank: {
        title: 'Leerer Tag',
        detail: 'Er enthält noch keine Daten, lässt sich aber schon verknüpfen.',
      },
      unreadable: {
        title: 'Inhalt nicht lesbar',
        detail: 'Vielleicht ist es ein Tag des Herstellers. Verknüpfen lässt er sich trotzdem.',
      },
    },
    matches: {
      title_one: '{{count, number}} Spule hat diesen Tag',
      title_other: '{{count, number}} Spulen haben diesen Tag',
      message: 'Der Tag {{uid}} wurde mehrfach verknüpft. Wähle, welche Spule du öffnen möchtest.',
    },
    candidates: {
      title: 'Welche Spule ist es?',
      message: 'Mit diesem Tag ist noch keine Spule verknüpft.',
      search: 'In allen Spulen suchen',
      nearestColor: 'Ähnlichste Farbe',
      suggested: 'laut Tag',
    },
    choice: {
      title: 'Tag mit dieser Spule verknüpfen?',
      message: 'Der Tag öffnet dann diese Spule. Sein Inhalt bleibt erhalten.',
      openOnly: 'Spule nur öffnen',
    },
  },
});
