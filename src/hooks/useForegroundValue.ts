import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * State that the user can change in the system settings, such as a permission. `readValue` must be
 * stable; it runs on mount and whenever the app becomes active. The value is `null` until then.
 */
export function useForegroundValue<Value>(
  readValue: () => Promise<Value>,
): [Value | null, (value: Value) => void] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    const refreshValue = (): void => void readValue().then(setValue);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshValue();
    });
    refreshValue();
    return () => subscription.remove();
  }, [readValue]);

  return [value, setValue];
}
