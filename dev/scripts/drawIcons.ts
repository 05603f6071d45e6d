/** Renders the app icons and splash images in assets/ from one drawing of the spool gauge. */
import path from 'node:path';

import { launchChromium } from '../browser/chromium';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

// Radii in a coordinate system where the flange has radius 100.
const WINDING_RADIUS = 75;
const HUB_RADIUS = 33;
const GROOVE_RADII = [43.5, 54, 64.5];

interface Palette {
  flange: string;
  rim: string;
  winding: string;
  hub: string;
}

const DARK: Palette = { flange: '#222933', rim: '#4A5563', winding: '#FFC72C', hub: '#4A5563' };
const LIGHT: Palette = { ...DARK, rim: '#222933' };
const GRAYSCALE: Palette = { flange: '#262626', rim: '#737373', winding: '#FFF', hub: '#737373' };
/** Android uses only the alpha channel of a themed icon. */
const MONOCHROME: Palette = { flange: 'none', rim: '#FFF', winding: '#FFF', hub: '#FFF' };

interface Image {
  name: string;
  palette: Palette;
  /** The flange's diameter as a fraction of the image size. */
  scale: number;
  background?: string;
}

/** Inside the safe zone of an adaptive icon, a circle of 66 dp on a 108 dp canvas. */
const ADAPTIVE_SCALE = 0.52;

const IMAGES: Image[] = [
  { name: 'icon', palette: DARK, scale: 0.78, background: '#0E1117' },
  { name: 'icon-dark', palette: DARK, scale: 0.78 },
  { name: 'icon-tinted', palette: GRAYSCALE, scale: 0.78, background: '#000' },
  { name: 'adaptive-foreground', palette: DARK, scale: ADAPTIVE_SCALE },
  { name: 'adaptive-monochrome', palette: MONOCHROME, scale: ADAPTIVE_SCALE },
  { name: 'splash-light', palette: LIGHT, scale: 0.98 },
  { name: 'splash-dark', palette: DARK, scale: 0.98 },
];

function drawSpool({ palette, scale }: Image): string {
  const extent = 100 / scale;
  const grooves = GROOVE_RADII.map(
    (radius) => `<circle r="${radius}" fill="none" stroke="#000" stroke-width="2"/>`,
  );
  const hubHoles = [0, 120, 240].map(
    (angle) => `<circle cy="-20.5" r="3.6" transform="rotate(${angle})"/>`,
  );
  // The loose end of the filament leaves the outermost turn along its tangent.
  const looseEndY = -(WINDING_RADIUS - 4.75);
  return `
    <svg viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}" style="display: block">
      <mask id="winding">
        <circle r="${WINDING_RADIUS}" fill="#FFF"/>${grooves.join('')}<circle r="${HUB_RADIUS + 1}"/>
      </mask>
      <mask id="hub">
        <circle r="${HUB_RADIUS - 3}" fill="#FFF"/><circle r="11"/>${hubHoles.join('')}
      </mask>
      <circle r="97.5" fill="${palette.flange}" stroke="${palette.rim}" stroke-width="5"/>
      <circle r="100" fill="${palette.winding}" mask="url(#winding)"/>
      <circle r="100" fill="${palette.hub}" mask="url(#hub)"/>
      <path d="M0 ${looseEndY}H52" stroke="${palette.winding}" stroke-width="9.5"
        stroke-linecap="round"/>
    </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) {
      const bodyStyle = `margin: 0; background: ${image.background ?? 'none'}`;
      await page.setContent(`<body style="${bodyStyle}">${drawSpool(image)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${image.name}.png`),
        omitBackground: !image.background,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
