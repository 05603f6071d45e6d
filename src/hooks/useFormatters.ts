import { FORMATTERS, type Formatters } from '../i18n/formatters';
import { useSetting } from './appContext';

export function useFormatters(): Formatters {
  return FORMATTERS[useSetting('language')];
}
