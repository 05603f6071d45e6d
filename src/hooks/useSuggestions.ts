import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';

/** Input texts by form path. An empty text withdraws the previous suggestion. */
export type Suggestions = Record<string, string>;

/**
 * Returns a function that fills inputs which are empty or still hold the previous suggestion, so
 * that typed and stored values stay. `initialSuggestions` are those among the default values.
 */
export function useSuggestions(
  initialSuggestions: Suggestions = {},
): (suggestions: Suggestions) => void {
  const { getValues, getFieldState, setValue } = useFormContext();
  const appliedSuggestions = useRef(new Map(Object.entries(initialSuggestions)));

  return (suggestions) => {
    for (const [path, text] of Object.entries(suggestions)) {
      const currentText: unknown = getValues(path);
      if (currentText !== '' && currentText !== appliedSuggestions.current.get(path)) continue;
      appliedSuggestions.current.set(path, text);
      setValue(path, text, { shouldDirty: true, shouldValidate: getFieldState(path).invalid });
    }
  };
}
