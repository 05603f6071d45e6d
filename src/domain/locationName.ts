import { MAX_NAME_LENGTH } from './limits';

export type LocationNameError = 'empty' | 'tooLong';

/** Spoolman accepts a longer name on rename and then fails to list its spools. */
export function validateLocationName(name: string): LocationNameError | null {
  const { length } = name.trim();
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}
