import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { FetchFunction } from '../http';

const TRANSPORT_HEADERS = {
  // Both platforms have an HTTP disk cache, and `expo/fetch` ignores the `cache` option.
  'Cache-Control': 'no-cache, no-store',
  // When a reused connection fails, OkHttp sends the request again, even a write that the server
  // has applied. Closing every connection leaves none to reuse. iOS reserves this header.
  ...(Platform.OS === 'android' && { Connection: 'close' }),
};

/** `init.headers` must be a plain object, which is what axios passes. */
export const fetchUncached: FetchFunction = (url, init) =>
  fetch(url, { ...init, headers: { ...init?.headers, ...TRANSPORT_HEADERS } });
