/** Must honour `redirect: 'manual'`, which `expo/fetch` does and React Native's `fetch` does not. */
export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;
