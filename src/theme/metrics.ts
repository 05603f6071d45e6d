import { Platform } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 6, control: 12, tile: 14, card: 16, sheet: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MIN_ROW_HEIGHT = 68;
export const CONTROL_HEIGHT = 52;
