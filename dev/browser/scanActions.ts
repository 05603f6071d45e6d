/** What a user does with the camera and with tags in the preview. */
import { createFakeTag, type FakeTagOptions } from '../fakes/fakeTag';
import type { PreviewApp } from './previewApp';

export async function openScanner(app: PreviewApp): Promise<void> {
  await app.openTab('Scan');
  await app.tap(app.t('scan.camera.undetermined.action'));
  await app.waitForText(app.t('scan.hint'));
}

export function showCode({ page }: PreviewApp, text: string): Promise<void> {
  return page.evaluate((code) => spoolsightFakes.qrScanner.showCode(code), text);
}

function presentTag({ page }: PreviewApp, options: FakeTagOptions): Promise<void> {
  return page.evaluate((tag) => spoolsightFakes.nfc.presentTag(tag), createFakeTag(options));
}

export async function readTag(app: PreviewApp, options: FakeTagOptions): Promise<void> {
  await app.openTab('Scan');
  await app.tap(app.t('scan.readNfc'));
  await presentTag(app, options);
}

export async function openWriteTag(app: PreviewApp, spoolId: number): Promise<void> {
  await app.openSpool(spoolId);
  await app.tap(app.t('nfc.write.title'));
  await app.waitForText(app.t('nfc.write.payload'));
}

export async function writeTag(app: PreviewApp, options: FakeTagOptions): Promise<void> {
  await app.tap(app.t('nfc.write.action'));
  await presentTag(app, options);
}
