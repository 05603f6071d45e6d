import { defineMessages } from '../defineMessages';

export const serverSetup = defineMessages({
  en: {
    editTitle: 'Edit server',
    address: 'Server address',
    addressExample: '192.168.1.20:7912',
    addressHelp: 'The address at which you open Spoolman or FilaMan in a browser.',
    addressErrors: {
      empty: 'Enter your server’s address.',
      unsupportedScheme: 'Only http:// and https:// addresses work.',
      invalidHost: 'The host name or port isn’t valid. An address looks like 192.168.1.20:7912.',
    },
    trust: 'Trust this server',
    trustDetail:
      'Allows unencrypted HTTP to this host, which others on the network can read. HTTPS certificates are always checked.',
    token: 'Token (optional)',
    tokenHelp: 'Only needed if a proxy guards your server. Kept in this phone’s secure storage.',
    headerName: 'Header name',
    headerValue: 'Value',
    headerValueExample: 'Bearer …',
    numberedLabel: '{{label}} {{number}}',
    showValue: 'Show value',
    hideValue: 'Hide value',
    addHeader: 'Add header',
    removeHeader: 'Remove header',
    withheld:
      'The earlier value is only sent to {{origin}}. Enter it again if this address needs it.',
    nameErrors: {
      empty: 'Enter the header’s name.',
      lineBreak: 'The name can’t contain a line break.',
      invalidCharacter: 'Use letters, digits and hyphens, with no spaces or colon.',
      duplicate: 'This header is in the list twice. Remove one.',
    },
    valueErrors: {
      empty: 'Enter the value.',
      lineBreak: 'The value can’t contain a line break.',
      invalidCharacter: 'The value can’t contain accents, curly quotes or emoji.',
    },
    test: 'Test',
    testing: 'Testing the connection',
    found: 'Server found',
    foundDetail: '{{api}} · version {{version}}',
    apis: { native: 'Native API', compatibility: 'Compatibility API' },
    notFound: 'No compatible server found',
    failures: {
      notFound:
        'Something answered, but not Spoolman’s API. Check the port and path. FilaMan needs its Spoolman API plugin.',
      unreachable:
        'Nothing answered. Check the address and port, that you are on the server’s network, and that Spoolsight may use the local network.',
      unauthorized:
        'The server or its proxy turned the request down. Check the header name and value.',
      redirect:
        'The server redirected the request. Enter the final address, often https://, or add the token that its sign-in page needs.',
      tls: 'The secure connection failed. Install the server’s CA certificate on this phone, or use http:// if the server has no HTTPS.',
      timeout:
        'No answer within 10 seconds. Check the address and that you are on the server’s network or VPN.',
      cleartextBlocked: 'Nothing was sent. Use https://, or turn on “Trust this server”.',
    },
    connected: 'Server connected',
    change: {
      title: 'Change server?',
      message:
        'This phone’s offline copy and usage history for {{address}} will be cleared. Nothing is deleted on either server.',
      confirm: 'Change server',
    },
  },
  de: {
    editTitle: 'Server bearbeiten',
    address: 'Serveradresse',
    addressExample: '192.168.1.20:7912',
    addressHelp: 'Die Adresse, unter der du Spoolman oder FilaMan im Browser öffnest.',
    addressErrors: {
      empty: 'Gib die Adresse deines Servers ein.',
      unsupportedScheme: 'Es funktionieren nur Adressen mit http:// oder https://.',
      invalidHost: 'Hostname oder Port ist ungültig. Eine Adresse sieht so aus: 192.168.1.20:7912.',
    },
    trust: 'Diesem Server vertrauen',
    trustDetail:
      'Erlaubt unverschlüsseltes HTTP zu diesem Host, das andere im Netzwerk mitlesen können. HTTPS-Zertifikate werden immer geprüft.',
    token: 'Token (optional)',
    tokenHelp:
      'Nur nötig, wenn ein Proxy deinen Server schützt. Liegt im geschützten Speicher dieses Handys.',
    headerName: 'Header-Name',
    headerValue: 'Wert',
    headerValueExample: 'Bearer …',
    numberedLabel: '{{label}} {{number}}',
    showValue: 'Wert anzeigen',
    hideValue: 'Wert verbergen',
    addHeader: 'Header hinzufügen',
    removeHeader: 'Header entfernen',
    withheld:
      'Der bisherige Wert wird nur an {{origin}} gesendet. Gib ihn neu ein, falls diese Adresse ihn braucht.',
    nameErrors: {
      empty: 'Gib den Namen des Headers ein.',
      lineBreak: 'Der Name darf keinen Zeilenumbruch enthalten.',
      invalidCharacter:
        'Verwende Buchstaben, Ziffern und Bindestriche, ohne Leerzeichen oder Doppelpunkt.',
      duplicate: 'Dieser Header steht doppelt in der Liste. Entferne einen.',
    },
    valueErrors: {
      empty: 'Gib den Wert ein.',
      lineBreak: 'Der Wert darf keinen Zeilenumbruch enthalten.',
      invalidCharacter:
        'Der Wert darf keine Umlaute, typografischen Anführungszeichen oder Emojis enthalten.',
    },
    test: 'Testen',
    testing: 'Verbindung wird getestet',
    found: 'Server gefunden',
    foundDetail: '{{api}} · Version {{version}}',
    apis: { native: 'Native API', compatibility: 'Kompatibilitäts-API' },
    notFound: 'Kein kompatibler Server gefunden',
    failures: {
      notFound:
        'Es kam eine Antwort, aber nicht von der Spoolman-API. Prüfe Port und Pfad. FilaMan braucht sein Spoolman-API-Plugin.',
      unreachable:
        'Keine Antwort. Prüfe Adresse und Port, ob du im Netzwerk des Servers bist und ob Spoolsight das lokale Netzwerk nutzen darf.',
      unauthorized:
        'Der Server oder sein Proxy hat die Anfrage abgelehnt. Prüfe Header-Name und Wert.',
      redirect:
        'Der Server hat die Anfrage umgeleitet. Gib die Zieladresse ein, oft mit https://, oder ergänze das Token für seine Anmeldeseite.',
      tls: 'Die sichere Verbindung ist fehlgeschlagen. Installiere das CA-Zertifikat des Servers auf diesem Handy oder nutze http://, falls er kein HTTPS hat.',
      timeout:
        'Keine Antwort innerhalb von 10 Sekunden. Prüfe die Adresse und ob du im Netzwerk oder VPN des Servers bist.',
      cleartextBlocked:
        'Es wurde nichts gesendet. Nutze https:// oder aktiviere „Diesem Server vertrauen“.',
    },
    connected: 'Server verbunden',
    change: {
      title: 'Server wechseln?',
      message:
        'Offline-Kopie und Verlauf für {{address}} werden von diesem Handy gelöscht. Auf den Servern wird nichts gelöscht.',
      confirm: 'Server wechseln',
    },
  },
});
