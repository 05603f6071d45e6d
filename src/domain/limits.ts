export const MAX_SPOOL_COUNT = 20_000;

/** Server limit for names, materials, locations, lot numbers and article numbers. */
export const MAX_NAME_LENGTH = 64;
export const MAX_EXTERNAL_ID_LENGTH = 256;
export const MAX_COMMENT_LENGTH = 1024;
/** Server limit for the comma-separated list of a multi-colour filament. */
export const MAX_COLOR_LIST_LENGTH = 128;

export const REQUEST_TIMEOUT_MS = 10_000;
