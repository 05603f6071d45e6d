import type { FilamentColor } from '../domain/records';
import type { SpoolStatus } from '../domain/spoolStatus';

export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F4F5F7',
  card: '#FFFFFF',
  surfaceRaised: '#E9ECF0',
  border: 'rgba(15, 23, 34, 0.08)',
  borderStrong: 'rgba(15, 23, 34, 0.18)',
  swatchOutline: 'rgba(15, 23, 34, 0.25)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  toast: '#1B222C',
  shadow: 'rgba(15, 23, 34, 0.28)',
  text: '#0F1722',
  textSecondary: '#3D4754',
  textMuted: '#5D6875',
  accent: '#FFC72C',
  accentSoft: '#F8EFD2',
  accentText: '#7F5900',
  textSelection: 'rgba(255, 199, 44, 0.5)',
  onAccent: '#0F1722',
  success: '#1B7A36',
  info: '#1D63C9',
  warning: '#AD4A06',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  successFill: '#16A34A',
  infoFill: '#2F7DF0',
  warningFill: '#EA6A0C',
  dangerFill: '#D92D3A',
  neutralFill: '#939DA8',
  switchThumb: '#FFFFFF',
  gaugeHub: '#D0D5DC',
  gaugeGroove: 'rgba(0, 0, 0, 0.18)',
  checkerLight: '#FFFFFF',
  checkerDark: '#CDD2D9',
};

export type ThemeColors = typeof light;
export type ColorRole = keyof ThemeColors;

const dark: ThemeColors = {
  background: '#0E1117',
  card: '#161B22',
  surfaceRaised: '#222933',
  border: 'rgba(255, 255, 255, 0.07)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  swatchOutline: 'rgba(255, 255, 255, 0.28)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  toast: '#2A323E',
  shadow: 'rgba(0, 0, 0, 0.5)',
  text: '#FFFFFF',
  textSecondary: '#C9D1D9',
  textMuted: '#939DA8',
  accent: '#FFC72C',
  accentSoft: '#2E2A1A',
  accentText: '#FFC72C',
  textSelection: 'rgba(255, 199, 44, 0.35)',
  onAccent: '#0F1722',
  success: '#22C55E',
  info: '#58A6FF',
  warning: '#FB8A3C',
  danger: '#FF6B63',
  onDanger: '#0F1722',
  successFill: '#22C55E',
  infoFill: '#58A6FF',
  warningFill: '#FB8A3C',
  dangerFill: '#FF6B63',
  neutralFill: '#6B7682',
  switchThumb: '#FFFFFF',
  gaugeHub: '#2F3742',
  gaugeGroove: 'rgba(0, 0, 0, 0.22)',
  checkerLight: '#8A939E',
  checkerDark: '#565F6B',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light, dark };

export const STATUS_COLORS: Record<SpoolStatus, { text: ColorRole; fill: ColorRole }> = {
  full: { text: 'success', fill: 'successFill' },
  ok: { text: 'info', fill: 'infoFill' },
  low: { text: 'warning', fill: 'warningFill' },
  empty: { text: 'danger', fill: 'dangerFill' },
  unknown: { text: 'textMuted', fill: 'neutralFill' },
};

/** Series colours of the material chart, distinct from the status colours. */
export const CHART_COLORS = ['#8B7CF6', '#14B8A6', '#EC6AAE', '#C99A2E', '#5BB8E8'];

/** Filament colours of the spools drawn on Onboarding and the Paywall, as a server stores them. */
export const ILLUSTRATION_COLORS = {
  amber: { hexes: ['FFC72C'], direction: null },
  teal: { hexes: ['17A9A3'], direction: null },
  sunset: { hexes: ['FFB020', 'F0407A', '7B4BE0'], direction: 'longitudinal' },
  tricolor: { hexes: ['2F7DF6', 'E040A0', 'F2CE3A'], direction: 'coaxial' },
} satisfies Record<string, FilamentColor>;
