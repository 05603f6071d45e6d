import type { Filament, Spool, Vendor } from '../../src/domain/records';
import { buildInventory } from './httpFixtures';
import { buildFilament, buildSpool, buildVendor } from './recordBuilders';
import { renderApp, type RenderedApp, type RenderOptions } from './renderApp';
import { openSpool } from './userActions';

export interface SpoolDetailOptions extends RenderOptions {
  spool?: Partial<Spool>;
  filament?: Partial<Filament>;
  vendor?: Partial<Vendor>;
}

export interface SpoolDetailApp extends RenderedApp {
  /** Spool 1 as the server holds it, in wire format. */
  getServerSpool(): unknown;
}

/** Opens the detail of spool 1, which has 800 of 1,000 g and a 250 g tare unless overridden. */
export async function renderSpoolDetail({
  spool,
  filament,
  vendor,
  ...options
}: SpoolDetailOptions = {}): Promise<SpoolDetailApp> {
  const inventory = buildInventory({
    spools: [buildSpool({ usedWeightG: 200, ...spool })],
    filaments: [buildFilament(filament)],
    vendors: [buildVendor(vendor)],
  });
  const app = await renderApp({ inventory, ...options });
  await openSpool(1);
  await app.waitUntilIdle();
  return { ...app, getServerSpool: () => app.server.request('GET', '/spool/1').body };
}
