import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/domain/settings';
import { PROJECT_ROOT } from '../scripts/expoCli';
import { openPreviewApp, type Presentation } from './previewApp';
import { startPreviewHost, type PreviewHost } from './previewHost';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const SETTLE_TIME_MS = 400;
const SCENES_PER_SHEET = 5;

interface Screenshot {
  name: string;
  image: Buffer;
}

const { values: options } = parseArgs({
  options: {
    /** A pattern for `<file>/<scene>`. */
    only: { type: 'string', default: '' },
    /** A pattern for `<scheme>-<language>`. */
    variants: { type: 'string', default: '' },
    width: { type: 'string', default: '390' },
  },
});

async function captureScene(
  host: PreviewHost,
  scene: Scene,
  presentation: Presentation,
): Promise<Buffer> {
  const app = await openPreviewApp(host, scene.scenario, presentation);
  try {
    await scene.show(app);
    await app.page.waitForTimeout(SETTLE_TIME_MS);
    if (app.pageErrors[0]) throw app.pageErrors[0];
  } catch (error) {
    console.error(`Scene ${scene.name} failed:`, error);
    process.exitCode = 1;
  }
  return app.page.screenshot().finally(app.close);
}

/** Writes the screenshots side by side, a few to an image, for review. */
async function writeSheets(
  host: PreviewHost,
  screenshots: Screenshot[],
  width: number,
  pathPrefix: string,
): Promise<void> {
  const page = await host.browser.newPage();
  for (let start = 0; start < screenshots.length; start += SCENES_PER_SHEET) {
    const figures = screenshots
      .slice(start, start + SCENES_PER_SHEET)
      .map(
        ({ name, image }) =>
          `<div>${name}<br><img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
      );
    await page.setContent(
      `<main style="display: inline-flex; gap: 8px; padding: 8px; background: #6B7280; color: white; font: 14px sans-serif">${figures.join('')}</main>`,
    );
    await page
      .locator('main')
      .screenshot({ path: `${pathPrefix}-${start / SCENES_PER_SHEET + 1}.png` });
  }
  await page.close();
}

async function capturePresentation(host: PreviewHost, presentation: Presentation): Promise<void> {
  const { colorScheme, language, width } = presentation;
  const variant = `${colorScheme}-${language}-${width}`;
  await mkdir(path.join(OUTPUT_DIRECTORY, variant), { recursive: true });

  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const area = path.parse(fileName).name;
    const { scenes }: { scenes: Scene[] } = await import(path.join(SCENE_DIRECTORY, fileName));
    const screenshots: Screenshot[] = [];
    for (const scene of scenes.filter(({ name }) =>
      new RegExp(options.only).test(`${area}/${name}`),
    )) {
      const image = await captureScene(host, scene, presentation);
      await writeFile(path.join(OUTPUT_DIRECTORY, variant, `${area}-${scene.name}.png`), image);
      screenshots.push({ name: scene.name, image });
    }
    await writeSheets(host, screenshots, width, path.join(OUTPUT_DIRECTORY, `${area}-${variant}`));
  }
}

async function takeScreenshots(): Promise<void> {
  const presentations = (['light', 'dark'] as const)
    .flatMap((colorScheme) =>
      LANGUAGES.map((language) => ({ colorScheme, language, width: Number(options.width) })),
    )
    .filter(({ colorScheme, language }) =>
      new RegExp(options.variants).test(`${colorScheme}-${language}`),
    );
  const host = await startPreviewHost();
  await Promise.all(
    presentations.map((presentation) => capturePresentation(host, presentation)),
  ).finally(host.close);
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

void takeScreenshots();
