import * as fc from 'fast-check';

import { parseManualEntry, parseScannedCode } from '../scannedCode';

describe('parseScannedCode', () => {
  it.each([
    'WEB+SPOOLMAN:S-12',
    'web+spoolman:s-12',
    ' WEB+SPOOLMAN:S-012/\n',
    'http://192.168.1.20:7912/spool/show/12',
    'HTTPS://NAS.EXAMPLE/STOCK/SPOOL/SHOW/12/',
    'https://nas.example/spool/show/12?page=3#top',
    '/spool/show/12',
    'nas:7912/spool/show/12',
    'http://filaman.local/spools/12',
    'https://nas.example/?sel=spool:12',
    'https://nas.example/stock/?view=list&sel=spool%3A12#top',
  ])('reads spool 12 from %j', (text) => {
    expect(parseScannedCode(text)).toEqual({ kind: 'spool', id: 12 });
  });

  it.each([
    'WEB+SPOOLMAN:F-3',
    'https://nas.example/filament/show/3',
    'https://nas.example/filaments/3/',
    'https://nas.example/?sel=filament:3',
  ])('reads filament 3 from %j', (text) => {
    expect(parseScannedCode(text)).toEqual({ kind: 'filament', id: 3 });
  });

  it.each([
    '',
    '12',
    'WEB+SPOOLMAN:S-0',
    'WEB+SPOOLMAN:S--1',
    'WEB+SPOOLMAN:V-1',
    'WEB+SPOOLMAN:S-12abc',
    'WEB+SPOOLMAN:S-9007199254740992',
    'https://nas.example/spool/show/1.5',
    'https://nas.example/spool/show/12/edit',
    'https://nas.example/myspool/show/12',
    'https://nas.example/login?next=/spool/show/12',
    'https://nas.example/?unsel=spool:12',
    'https://spools/12',
    'see /spool/show/12',
  ])('rejects %j', (text) => {
    expect(parseScannedCode(text)).toBeNull();
  });

  it('reads every positive safe integer under any base URL', () => {
    const ids = fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER });
    fc.assert(
      fc.property(fc.webUrl(), ids, (baseUrl, id) => {
        expect(parseScannedCode(`${baseUrl}/spool/show/${id}`)).toEqual({ kind: 'spool', id });
      }),
      { seed: 1 },
    );
  });
});

describe('parseManualEntry', () => {
  it.each(['12', ' #12 ', '# 12', '0012', 'WEB+SPOOLMAN:S-12'])(
    'reads spool 12 from %j',
    (text) => {
      expect(parseManualEntry(text)).toEqual({ kind: 'spool', id: 12 });
    },
  );

  it.each(['', '#', '0', '-12', '1 2', '1.2', '1e3', '0x12', '12abc'])('rejects %j', (text) => {
    expect(parseManualEntry(text)).toBeNull();
  });
});
