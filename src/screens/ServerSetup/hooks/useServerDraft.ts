import { useState } from 'react';
import type { ServerAddress } from '../../../domain/serverConnection';
import {
  appendHeader,
  createServerDraft,
  normalizeDraft,
  resolveDraft,
  type HeaderDraft,
  type HeaderField,
  type ResolvedDraft,
  type ServerDraft,
} from '../../../domain/serverDraft';
import { useDependencies, useServerState } from '../../../hooks/appContext';

export interface ServerDraftForm extends ResolvedDraft {
  addressText: string;
  hasUnsavedChanges: boolean;
  setAddressText(text: string): void;
  setTrusted(isTrusted: boolean): void;
  addHeader(): void;
  removeHeader(field: HeaderField): void;
  setHeaderName(field: HeaderField, name: string): void;
  setHeaderValue(field: HeaderField, value: string): void;
  /** Normalises the fields and shows their errors. Returns `null` if there is one. */
  submit(): ServerAddress | null;
}

/** `onEdit` runs for every change that the user makes. */
export function useServerDraft(onEdit: () => void): ServerDraftForm {
  const { suggestedServerAddress } = useDependencies();
  const connection = useServerState((state) => state.connection);
  const [initialDraft] = useState(() => createServerDraft(connection, suggestedServerAddress));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const resolved = resolveDraft(draft);

  function editDraft(changes: Partial<ServerDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setIsSubmitted(false);
    onEdit();
  }

  function editHeader(id: number, changes: Partial<HeaderDraft>): void {
    editDraft({
      headers: draft.headers.map((header) =>
        header.id === id ? { ...header, ...changes } : header,
      ),
    });
  }

  return {
    ...resolved,
    addressText: draft.addressText,
    addressError: isSubmitted ? resolved.addressError : null,
    hasUnsavedChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    setAddressText: (addressText) => editDraft({ addressText }),
    setTrusted: (isTrusted) =>
      editDraft({ trustChoice: { hostname: resolved.hostname, isTrusted } }),
    addHeader: () => editDraft({ headers: appendHeader(draft.headers) }),
    removeHeader: (field) =>
      editDraft({ headers: draft.headers.filter(({ id }) => id !== field.id) }),
    setHeaderName: ({ id }, name) => editHeader(id, { name }),
    // An edited value may still contain the saved secret, so it stays bound to its origin.
    setHeaderValue: ({ id, isWithheld, boundOrigin }, value) =>
      editHeader(id, { value, boundOrigin: isWithheld || value === '' ? null : boundOrigin }),
    submit() {
      const normalizedDraft = normalizeDraft(draft);
      setDraft(normalizedDraft);
      setIsSubmitted(true);
      return resolveDraft(normalizedDraft).address;
    },
  };
}
