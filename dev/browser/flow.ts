import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { AppScenario } from '../testing/appScenario';
import { openPreviewApp, type PreviewApp } from './previewApp';
import { startPreviewHost, type PreviewHost } from './previewHost';

let host: PreviewHost;

before(async () => {
  host = await startPreviewHost();
});
after(() => host.close());

/** A browser test on a freshly started app. An uncaught error in the page fails it. */
export function testFlow(
  name: string,
  scenario: AppScenario,
  run: (app: PreviewApp) => Promise<void>,
): void {
  test(name, async (context) => {
    const app = await openPreviewApp(host, scenario);
    context.after(app.close);
    await run(app);
    assert.deepEqual(app.pageErrors, []);
  });
}
