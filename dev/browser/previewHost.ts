import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import serveStatic from 'serve-static';
import { launchChromium } from './chromium';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

export interface PreviewHost {
  browser: Browser;
  url: string;
  close(): Promise<void>;
}

/** Serves the output of `npm run preview:export` on loopback and starts Chromium. */
export async function startPreviewHost(port = 0): Promise<PreviewHost> {
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const browser = await launchChromium();
  return {
    browser,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
