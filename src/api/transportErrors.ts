import { InventoryError } from '../domain/inventoryError';

/**
 * `expo/fetch` exposes only the text of a native error. The patterns match failed handshakes, not
 * an I/O error on an established connection, after which a write may have been applied.
 */
const TLS_FAILURE_PATTERNS = [
  // iOS reports `localizedDescription`, in one of the app's languages. Node also uses these words.
  /certificate|zertifikat|(SSL|TLS)[ -](error|fehler|routines)/i,
  // Android reports `Throwable.toString()`.
  /SSLHandshakeException|SSLPeerUnverifiedException|TLS packet header/,
];

function collectMessages(error: unknown): string {
  if (typeof error !== 'object' || error === null) return '';
  const { message = '', cause } = error as Partial<Error>;
  return `${message} ${collectMessages(cause)}`.trim();
}

function isTlsFailure(baseUrl: string, errorText: string): boolean {
  const { protocol, hostname } = new URL(baseUrl);
  // DNS and socket errors quote the hostname, which can itself contain a matching word.
  const words = errorText.split(/([\w.-]+)/).filter((word) => word !== hostname);
  return (
    protocol === 'https:' && TLS_FAILURE_PATTERNS.some((pattern) => pattern.test(words.join('')))
  );
}

/** Maps the rejection of a request whose connection failed. */
export function createTransportError(
  requestLine: string,
  baseUrl: string,
  error: unknown,
): InventoryError {
  const errorText = collectMessages(error);
  const message = `${requestLine}: ${errorText}`;
  return new InventoryError(isTlsFailure(baseUrl, errorText) ? 'tls' : 'unreachable', message);
}
