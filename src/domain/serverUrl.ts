import type { RequestHeader } from './serverConnection';

export interface NormalizedServerUrl {
  /** No credentials, query, fragment or trailing slash. */
  baseUrl: string;
  origin: string;
  isLocalHost: boolean;
  /** Basic authentication built from the credentials in the URL. */
  authorizationHeader: RequestHeader | null;
}

export type ServerUrlError = 'empty' | 'unsupportedScheme' | 'invalidHost';

/** Also matches the typing errors `http:/host` and `http//host`. */
const HTTP_SCHEME_PATTERN = /^(https?)(?::\/*|\/\/)/i;
/** A colon without a slash otherwise starts a port (`nas:7912`) or a password. */
const OTHER_SCHEME_PATTERN = /^(?:[a-z][a-z\d+.-]*:\/|(?:mailto|tel|data|javascript|web\+\w+):)/i;
/** Expo's `URL` has no Punycode, so an international name stays in Unicode there. */
const HOSTNAME_PATTERN = /^(?:\[.+\]|[\w\u00a1-\uffff-]+(?:\.[\w\u00a1-\uffff-]+)*\.?)$/;
const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;
const API_OR_RECORD_PATH_PATTERN =
  /\/(?:api\/v1|(?:spool|filament|vendor)\/(?:show|edit)\/\d+|(?:spools|filaments)\/\d+)(?:\/.*)?$/i;

const LOCAL_NAME_PATTERN = /^[^.]+\.?$|\.(?:local|lan|localhost|home\.arpa)\.?$/;
/** ::1, fc00::/7 and fe80::/10. */
const LOCAL_IPV6_PATTERN = /^\[(?:::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

function isLocalIpv4(address: string): boolean {
  const [firstOctet, secondOctet = 0] = address.split('.').map(Number);
  return (
    firstOctet === 10 ||
    firstOctet === 127 ||
    (firstOctet === 100 && secondOctet >= 64 && secondOctet <= 127) ||
    (firstOctet === 169 && secondOctet === 254) ||
    (firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
    (firstOctet === 192 && secondOctet === 168)
  );
}

function isLocalHostname(hostname: string): boolean {
  if (hostname.startsWith('[')) return LOCAL_IPV6_PATTERN.test(hostname);
  return IPV4_PATTERN.test(hostname) ? isLocalIpv4(hostname) : LOCAL_NAME_PATTERN.test(hostname);
}

function parseUrl(scheme: string, address: string): URL | null {
  let url: URL;
  try {
    url = new URL(`${scheme}://${address}`);
  } catch {
    return null;
  }
  // URL reads `192.168.1` as 192.168.0.1 and `020` as octal, which is a different host than meant.
  const isRewrittenIpv4 =
    IPV4_PATTERN.test(url.hostname) && !address.split(/[@:/\\?#]/).includes(url.hostname);
  return HOSTNAME_PATTERN.test(url.hostname) && !isRewrittenIpv4 ? url : null;
}

function getAuthorizationHeader({ username, password }: URL): RequestHeader | null {
  if (username === '' && password === '') return null;
  // URL percent-encodes credentials as UTF-8, and btoa takes one character per byte.
  const bytes = `${username}:${password}`.replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return { name: 'Authorization', value: `Basic ${btoa(bytes)}` };
}

/** Without a scheme, `http` is assumed for local hosts and `https` for all others. */
export function normalizeServerUrl(text: string): NormalizedServerUrl | { error: ServerUrlError } {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'empty' };

  const typedScheme = HTTP_SCHEME_PATTERN.exec(trimmedText)?.[1];
  const address = trimmedText.replace(HTTP_SCHEME_PATTERN, '');
  if (OTHER_SCHEME_PATTERN.test(address)) {
    return { error: typedScheme === undefined ? 'unsupportedScheme' : 'invalidHost' };
  }
  // URL would take the first segment of a bare path as the host.
  if (/^\/(?!\/)/.test(address)) return { error: 'invalidHost' };

  const hostname = parseUrl('http', address)?.hostname;
  const isLocalHost = hostname !== undefined && isLocalHostname(hostname);
  const url = parseUrl(typedScheme ?? (isLocalHost ? 'http' : 'https'), address);
  if (url === null) return { error: 'invalidHost' };

  const basePath = url.pathname
    .replace(/\/+/g, '/')
    .replace(API_OR_RECORD_PATH_PATTERN, '')
    .replace(/\/$/, '');
  return {
    baseUrl: url.origin + basePath,
    origin: url.origin,
    isLocalHost,
    authorizationHeader: getAuthorizationHeader(url),
  };
}
