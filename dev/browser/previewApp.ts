import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { Language } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import type { ColorScheme } from '../../src/theme/colors';
import type { FakeServer } from '../server/fakeServer';
import { createStoredItems, startScenarioServer, type AppScenario } from '../testing/appScenario';
import type { PreviewHost } from './previewHost';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ACTION_TIMEOUT_MS = 20_000;

export interface Presentation {
  colorScheme: ColorScheme;
  language: Language;
  width: number;
}

const DEFAULT_PRESENTATION: Presentation = {
  colorScheme: 'light',
  language: 'en',
  width: 390,
};

/** The app in a phone-sized page. Inside `page.evaluate`, `spoolsightFakes` controls the fakes. */
export interface PreviewApp {
  page: Page;
  server: FakeServer;
  /** Translates to the language on screen. */
  t: TFunction;
  /** Uncaught errors of the page. */
  pageErrors: Error[];
  getControl(name: Name, role?: Role): Locator;
  tap(name: Name, role?: Role): Promise<void>;
  typeInto(label: Name, text: string): Promise<void>;
  waitForText(text: Name): Promise<void>;
  openTab(name: 'Dashboard' | 'Spools' | 'Catalog' | 'Scan' | 'Settings'): Promise<void>;
  openSpool(id: number): Promise<void>;
  /** Scrolls the screen or sheet on top by `distance` points. */
  scrollBy(distance: number): Promise<void>;
  /** Takes the server away and waits for the offline banner. */
  goOffline(): Promise<void>;
  close(): Promise<void>;
}

export async function openPreviewApp(
  host: PreviewHost,
  scenario: AppScenario = {},
  { colorScheme, language, width }: Presentation = DEFAULT_PRESENTATION,
): Promise<PreviewApp> {
  const server = await startScenarioServer(scenario);
  const height = width < 360 ? 640 : 844;
  const origin = host.url;
  const localStorage = Object.entries(createStoredItems(scenario, server.url)).map(
    ([name, value]) => ({ name, value }),
  );
  const context = await host.browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale: language,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(scenario.isPro === false ? origin : `${origin}/?pro`);

  const { t } = createI18n(language);
  // The last match is the one on top: sheets and pushed screens come later in the document.
  const selectTopmost = (locator: Locator): Locator => locator.filter({ visible: true }).last();
  const app: PreviewApp = {
    page,
    server,
    t,
    pageErrors,
    getControl: (name, role = 'button') =>
      selectTopmost(page.getByRole(role, { name, exact: true })),
    tap: (name, role) => app.getControl(name, role).click(),
    typeInto: (label, text) => selectTopmost(page.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => selectTopmost(page.getByText(text)).waitFor(),
    openTab: (name) => app.tap(t(`common.tabs.${name}`), 'tab'),
    async openSpool(id) {
      await app.openTab('Spools');
      await app.typeInto(t('spoolList.search'), `#${id}`);
      await app.tap(new RegExp(`#${id},`));
    },
    async scrollBy(distance) {
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, distance);
    },
    async goOffline() {
      await page.waitForFunction(() => window.localStorage.getItem('cache/manifest'));
      server.injectFault({ count: Infinity }, { kind: 'drop', afterApplying: false });
      await page.evaluate(() => spoolsightFakes.device.emitNetworkChange());
      await app.waitForText(/^Offline/);
    },
    async close() {
      await context.close();
      await server.close();
    },
  };
  return app;
}
