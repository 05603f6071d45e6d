import { runInThisContext } from 'node:vm';

import type { FetchFunction } from '../../src/services/http';

/** Node's own `fetch`. The jest-expo presets replace the global one with a stub. */
export const nodeFetch: FetchFunction = runInThisContext('fetch');
