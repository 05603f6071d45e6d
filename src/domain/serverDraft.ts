/** The contents of the Server setup form, and the rules that turn them into a `ServerAddress`. */
import { validateHeaderName, validateHeaderValue, type HeaderError } from './requestHeader';
import type { RequestHeader, ServerAddress } from './serverConnection';
import { normalizeServerUrl, type ServerUrlError } from './serverUrl';

const DEFAULT_HEADER_NAME = 'Authorization';

export interface HeaderDraft extends RequestHeader {
  id: number;
  /** The only origin that may receive `value`. `null` for a value typed into this form. */
  boundOrigin: string | null;
}

export interface ServerDraft {
  addressText: string;
  headers: HeaderDraft[];
  /** The saved or explicit setting of "Trust this server". It applies to `hostname` only. */
  trustChoice: { hostname: string | null; isTrusted: boolean } | null;
}

export interface HeaderField extends HeaderDraft {
  /** The draft's value is bound to another origin, so `value` is empty. */
  isWithheld: boolean;
  nameError: HeaderError | 'duplicate' | null;
  valueError: HeaderError | null;
}

export interface ResolvedDraft {
  hostname: string | null;
  addressError: ServerUrlError | null;
  isTrusted: boolean;
  headerFields: HeaderField[];
  /** `null` while any field has an error. */
  address: ServerAddress | null;
}

const hasValue = ({ value }: RequestHeader): boolean => value.trim() !== '';
const foldName = ({ name }: RequestHeader): string => name.trim().toLowerCase();

export function createServerDraft(saved: ServerAddress | null, suggestedAddress = ''): ServerDraft {
  const emptyHeaders = [{ id: 0, name: DEFAULT_HEADER_NAME, value: '', boundOrigin: null }];
  if (!saved) return { addressText: suggestedAddress, headers: emptyHeaders, trustChoice: null };

  const { origin, hostname } = new URL(saved.baseUrl);
  const headers = saved.headers.map((header, id) => ({ ...header, id, boundOrigin: origin }));
  return {
    addressText: saved.baseUrl,
    headers: headers.length > 0 ? headers : emptyHeaders,
    trustChoice: { hostname, isTrusted: saved.allowsCleartext },
  };
}

export function appendHeader(
  headers: HeaderDraft[],
  values: Partial<HeaderDraft> = {},
): HeaderDraft[] {
  const id = (headers.at(-1)?.id ?? -1) + 1;
  const name = headers.length === 0 ? DEFAULT_HEADER_NAME : '';
  return [...headers, { id, name, value: '', boundOrigin: null, ...values }];
}

/** A header without a value is not sent and has no errors. */
function resolveHeaders(headers: HeaderDraft[], origin: string | null): HeaderField[] {
  const usedNames = new Set<string>();
  return headers.map((header) => {
    const isWithheld = header.boundOrigin !== null && header.boundOrigin !== origin;
    const field = { ...header, isWithheld, value: isWithheld ? '' : header.value };
    if (!hasValue(field)) return { ...field, nameError: null, valueError: null };

    const duplicateError = usedNames.has(foldName(field)) ? 'duplicate' : null;
    usedNames.add(foldName(field));
    return {
      ...field,
      nameError: validateHeaderName(field.name) ?? duplicateError,
      valueError: validateHeaderValue(field.value),
    };
  });
}

export function resolveDraft({ addressText, headers, trustChoice }: ServerDraft): ResolvedDraft {
  const result = normalizeServerUrl(addressText);
  const url = 'error' in result ? null : result;
  const hostname = url && new URL(url.origin).hostname;
  const isTrusted =
    trustChoice?.hostname === hostname ? trustChoice.isTrusted : (url?.isLocalHost ?? false);
  const headerFields = resolveHeaders(headers, url?.origin ?? null);
  const hasHeaderError = headerFields.some((field) => field.nameError ?? field.valueError);
  const sentHeaders = headerFields
    .filter(hasValue)
    .map(({ name, value }) => ({ name: name.trim(), value: value.trim() }));

  return {
    hostname,
    addressError: 'error' in result ? result.error : null,
    isTrusted,
    headerFields,
    address:
      url && !hasHeaderError
        ? { baseUrl: url.baseUrl, headers: sentHeaders, allowsCleartext: isTrusted }
        : null,
  };
}

/**
 * Replaces the address text with its base URL and moves its credentials into a header. A different
 * `Authorization` value stays in the list, where the duplicate name is reported.
 */
export function normalizeDraft(draft: ServerDraft): ServerDraft {
  const url = normalizeServerUrl(draft.addressText);
  if ('error' in url) return draft;
  const { baseUrl, origin, authorizationHeader } = url;
  if (!authorizationHeader) return { ...draft, addressText: baseUrl };

  const replacedIds = resolveHeaders(draft.headers, origin)
    .filter((field) => foldName(field) === foldName(authorizationHeader))
    .filter((field) => !hasValue(field) || field.value === authorizationHeader.value)
    .map((field) => field.id);
  const headers = appendHeader(draft.headers, { ...authorizationHeader, boundOrigin: origin });
  return {
    ...draft,
    addressText: baseUrl,
    headers: headers.filter(({ id }) => !replacedIds.includes(id)),
  };
}
