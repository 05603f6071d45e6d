import { CATALOG_SNAPSHOT } from './catalogFixtures';
import { renderApp, type RenderedApp, type RenderOptions } from './renderApp';
import { openTab, tap } from './userActions';

type Segment = 'Filaments' | 'Manufacturers' | 'Locations';

/** Starts the app on `CATALOG_SNAPSHOT` and shows one list of the catalog. */
export async function renderCatalog(
  segment: Segment,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({ inventory: CATALOG_SNAPSHOT, ...options });
  await openTab('Catalog');
  await tap(segment, 'radio');
  return app;
}
