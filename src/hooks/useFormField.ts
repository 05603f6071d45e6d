import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

/** Provided by the form: scrolls a field's view to the top. */
export const ScrollToFieldContext = createContext<((view: View) => void) | null>(null);
/** Provided by a collapsible section: expands it. */
export const ExpandSectionContext = createContext<(() => void) | null>(null);

export interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
  onBlur(): void;
  /** For the view around the label, the control and the error. */
  containerRef: RefObject<View | null>;
  /** For the text input, if the field has one. */
  inputRef: RefObject<TextInput | null>;
}

/**
 * Binds a control to the form value at `path`. When the form focuses it as its first invalid field,
 * its section expands and it scrolls into view.
 */
export function useFormField<Value>(path: string): FormField<Value> {
  const { field, fieldState } = useController({ name: path });
  const scrollToField = useContext(ScrollToFieldContext);
  const expandSection = useContext(ExpandSectionContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  useImperativeHandle(field.ref, () => ({
    focus() {
      expandSection?.();
      setFocusRequestCount((count) => count + 1);
    },
  }));

  // An effect, because a field in a collapsed section has no position until the section expands.
  useEffect(() => {
    if (focusRequestCount === 0 || containerRef.current === null) return;
    inputRef.current?.focus();
    scrollToField?.(containerRef.current);
  }, [focusRequestCount, scrollToField]);

  const { value, onChange, onBlur } = field;
  return { value, error: fieldState.error?.message, onChange, onBlur, containerRef, inputRef };
}
