import { parseRgba } from '../../domain/color';
import { THEME_COLORS } from '../colors';

const TEXT_ROLES = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'success',
  'info',
  'warning',
  'danger',
];
const SURFACE_ROLES = ['background', 'card', 'surfaceRaised'];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((text) => SURFACE_ROLES.map((surface) => [text, surface])),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['accentText', 'accentSoft'],
  ['textMuted', 'accentSoft'],
];

function getLuminance(color) {
  const { red, green, blue } = parseRgba(color.slice(1));
  const [r, g, b] = [red, green, blue].map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  test.each(ROLE_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    const colors = THEME_COLORS[scheme];
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['text', 'textSecondary', 'accentText'])(
    'the dark %s on a toast has a contrast of at least 4.5',
    (text) => {
      const contrast = getContrast(THEME_COLORS.dark[text], THEME_COLORS[scheme].toast);
      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
