import { defineMessages } from '../defineMessages';

export const nfc = defineMessages({
  en: {
    linkedTags: 'NFC tags',
    tagId: 'Tag ID',
    session: {
      reading: {
        title: 'Ready to read',
        prompt: 'Hold your phone to the tag.',
        success: 'Tag read',
        failure: 'Couldn’t read the tag',
      },
      writing: {
        title: 'Ready to write',
        prompt: 'Hold your phone to the tag and keep it still.',
        success: 'Tag written',
        failure: 'Couldn’t write the tag',
      },
      formatted: {
        title: 'Tag formatted',
        prompt: 'Lift your phone, then hold it to the tag once more.',
      },
    },
    disabled: {
      title: 'NFC is off',
      message: 'Turn on NFC in your phone’s settings, then try again.',
      openSettings: 'Open NFC settings',
    },
    error: {
      unsupported: {
        title: 'This phone has no NFC',
        detail: 'Use a QR label or the spool ID instead.',
      },
      busy: { title: 'NFC is busy', detail: 'Wait a moment, then try again.' },
      timeout: {
        title: 'No tag found',
        detail: 'Try again, and move your phone slowly over the tag.',
      },
      tagLost: {
        title: 'The tag moved away too soon',
        detail: 'Try again and keep your phone still until it has finished.',
      },
      incompatibleTag: {
        title: 'This tag can’t be written',
        detail: 'Use an NDEF-formatted NTAG215 or NTAG216.',
      },
      tagLocked: { title: 'This tag is locked', detail: 'It is read-only. Use another tag.' },
      tagTooSmall: {
        title: 'This tag is too small',
        detail: 'Use an NTAG215 or NTAG216. The data does not fit an NTAG213.',
      },
      verificationFailed: {
        title: 'The tag didn’t keep the data',
        detail: 'What was read back is different. Write it again or use another tag.',
      },
      failed: { title: 'NFC didn’t work', detail: 'Please try again.' },
    },
    link: {
      action: 'Link tag',
      success: 'Tag linked',
      moveTag: {
        title: 'Move this tag?',
        message: 'It is linked to {{holders}}. Moving it removes that link.',
        action: 'Move tag',
      },
      replaceLotNr: {
        title: 'Replace the lot number?',
        message:
          'Your server stores the tag ID as the lot number, so the current one would be lost.',
        action: 'Replace',
      },
      keepLotNr: {
        message:
          'The tag ID can take its place. If you keep the lot number, the tag is linked all the same.',
        action: 'Keep lot number',
      },
      missingFromServerTags: {
        title: 'Printers may not find this tag',
        detail:
          'Spoolsight finds it, but your server did not add it to the spool’s tags. Unlink another tag first.',
      },
      notStored: {
        title: 'The tag isn’t linked',
        detail: 'Your server did not keep it. The spool may have as many tags as it can hold.',
      },
    },
    write: {
      title: 'Write NFC tag',
      action: 'Write tag',
      success: 'Tag written and linked',
      minTemp: 'Minimum',
      maxTemp: 'Maximum',
      missingTitle: 'Needed for the tag',
      missingHelp: 'This goes on the tag only. The filament stays as it is.',
      colorPlaceholder: 'Hex code, such as C8102E',
      unknownMaterial: 'Printers may not know this material',
      unknownMaterialDetail:
        'You can write it as it is, or enter a base material such as PLA or PETG.',
      payload: 'OpenSpool data',
      size: '{{size}} bytes · fits NTAG215 and NTAG216',
      largeSize: '{{size}} bytes · needs an NTAG216',
      incompletePayload: 'Complete the fields above to see the data.',
      problem: {
        material: 'Enter a material, such as PLA.',
        color: 'Choose a colour, or enter six hex digits.',
        minTemp: 'Enter a whole number from {{min}} to {{max}}.',
        maxTemp: 'Enter a whole number from {{min}} to {{max}}.',
        reversedRange: 'This is below the minimum.',
      },
      linking: {
        title: 'Tag written',
        message: 'You can put the tag down. It is being linked to spool #{{id}}.',
      },
      unlinked: {
        title: 'Tag written, but not linked',
        message:
          'The data is on the tag, but it won’t open spool #{{id}} until it is linked. You don’t need the tag for that.',
      },
    },
    unlink: {
      action: 'Unlink',
      label: 'Unlink tag {{uid}}',
      title: 'Unlink this tag?',
      message: 'Tag {{uid}} will no longer open this spool. What is written on the tag stays.',
      success: 'Tag unlinked',
    },
  },
  de: {
    linkedTags: 'NFC-Tags',
    tagId: 'Tag-ID',
    session: {
      reading: {
        title: 'Bereit zum Lesen',
        prompt: 'Halte dein Handy an den Tag.',
        success: 'Tag gelesen',
        failure: 'Lesen fehlgeschlagen',
      },
      writing: {
        title: 'Bereit zum Schreiben',
        prompt: 'Halte dein Handy ruhig an den Tag.',
        success: 'Tag beschrieben',
        failure: 'Schreiben fehlgeschlagen',
      },
      formatted: {
        title: 'Tag formatiert',
        prompt: 'Nimm dein Handy kurz weg und halte es noch einmal an den Tag.',
      },
    },
    disabled: {
      title: 'NFC ist ausgeschaltet',
      message: 'Schalte NFC in den Einstellungen deines Handys ein und versuche es erneut.',
      openSettings: 'NFC-Einstellungen öffnen',
    },
    error: {
      unsupported: {
        title: 'Dieses Handy hat kein NFC',
        detail: 'Verwende ein QR-Etikett oder die Spulen-ID.',
      },
      busy: { title: 'NFC ist gerade belegt', detail: 'Warte kurz und versuche es erneut.' },
      timeout: {
        title: 'Kein Tag gefunden',
        detail: 'Versuche es erneut und bewege dein Handy langsam über den Tag.',
      },
      tagLost: {
        title: 'Der Tag wurde zu früh entfernt',
        detail: 'Versuche es erneut und halte dein Handy bis zum Schluss ruhig.',
      },
      incompatibleTag: {
        title: 'Dieser Tag lässt sich nicht beschreiben',
        detail: 'Verwende einen NDEF-formatierten NTAG215 oder NTAG216.',
      },
      tagLocked: {
        title: 'Dieser Tag ist gesperrt',
        detail: 'Er ist schreibgeschützt. Verwende einen anderen.',
      },
      tagTooSmall: {
        title: 'Dieser Tag ist zu klein',
        detail: 'Verwende einen NTAG215 oder NTAG216. Auf einen NTAG213 passen die Daten nicht.',
      },
      verificationFailed: {
        title: 'Der Tag hat die Daten nicht übernommen',
        detail:
          'Die Kontrolle ergab einen anderen Inhalt. Beschreibe ihn erneut oder nimm einen anderen.',
      },
      failed: { title: 'NFC hat nicht funktioniert', detail: 'Bitte versuche es erneut.' },
    },
    link: {
      action: 'Tag verknüpfen',
      success: 'Tag verknüpft',
      moveTag: {
        title: 'Tag neu zuordnen?',
        message: 'Er ist mit {{holders}} verknüpft. Diese Verknüpfung wird dabei entfernt.',
        action: 'Neu zuordnen',
      },
      replaceLotNr: {
        title: 'Chargennummer ersetzen?',
        message:
          'Dein Server speichert die Tag-ID als Chargennummer. Die bisherige geht dabei verloren.',
        action: 'Ersetzen',
      },
      keepLotNr: {
        message:
          'Die Tag-ID kann an ihre Stelle treten. Behältst du die Chargennummer, wird der Tag trotzdem verknüpft.',
        action: 'Chargennummer behalten',
      },
      missingFromServerTags: {
        title: 'Drucker finden diesen Tag vielleicht nicht',
        detail:
          'Spoolsight erkennt ihn, aber dein Server hat ihn nicht zu den Tags der Spule hinzugefügt. Trenne zuerst einen anderen Tag.',
      },
      notStored: {
        title: 'Der Tag ist nicht verknüpft',
        detail:
          'Dein Server hat ihn nicht übernommen. Vielleicht hat die Spule schon die Höchstzahl an Tags.',
      },
    },
    write: {
      title: 'NFC-Tag beschreiben',
      action: 'Tag beschreiben',
      success: 'Tag beschrieben und verknüpft',
      minTemp: 'Minimum',
      maxTemp: 'Maximum',
      missingTitle: 'Für den Tag nötig',
      missingHelp: 'Das kommt nur auf den Tag. Das Filament bleibt unverändert.',
      colorPlaceholder: 'Hex-Code, etwa C8102E',
      unknownMaterial: 'Drucker kennen dieses Material vielleicht nicht',
      unknownMaterialDetail:
        'Du kannst es so schreiben oder ein Basismaterial wie PLA oder PETG eingeben.',
      payload: 'OpenSpool-Daten',
      size: '{{size}} Byte · passt auf NTAG215 und NTAG216',
      largeSize: '{{size}} Byte · braucht einen NTAG216',
      incompletePayload: 'Fülle die Felder oben aus, um die Daten zu sehen.',
      problem: {
        material: 'Gib ein Material ein, etwa PLA.',
        color: 'Wähle eine Farbe oder gib sechs Hex-Ziffern ein.',
        minTemp: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
        maxTemp: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
        reversedRange: 'Das liegt unter dem Minimum.',
      },
      linking: {
        title: 'Tag beschrieben',
        message: 'Du kannst den Tag weglegen. Er wird mit Spule #{{id}} verknüpft.',
      },
      unlinked: {
        title: 'Beschrieben, aber nicht verknüpft',
        message:
          'Die Daten sind auf dem Tag. Spule #{{id}} öffnet er aber erst, wenn er verknüpft ist. Dafür brauchst du den Tag nicht.',
      },
    },
    unlink: {
      action: 'Trennen',
      label: 'Tag {{uid}} trennen',
      title: 'Diesen Tag trennen?',
      message: 'Der Tag {{uid}} öffnet diese Spule dann nicht mehr. Sein Inhalt bleibt erhalten.',
      success: 'Tag getrennt',
    },
  },
});
