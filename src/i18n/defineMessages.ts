import type { Language } from '../domain/settings';

/** Types the German messages against the English keys. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  de: NoInfer<Messages>;
}): Record<Language, Messages> {
  return messages;
}
