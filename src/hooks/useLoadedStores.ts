import { useContext, useEffect, useState } from 'react';
import { I18nContext } from 'react-i18next';
import { loadAppStores, type AppStores } from '../stores/appStores';
import { useDependencies } from './appContext';

/** Returns `null` while the stores load, and throws to the error boundary if loading fails. */
export function useLoadedStores(): AppStores | null {
  const dependencies = useDependencies();
  const { i18n } = useContext(I18nContext);
  const [result, setResult] = useState<{ stores: AppStores } | { error: unknown } | null>(null);

  useEffect(() => {
    const loading = loadAppStores(dependencies, i18n).then(
      (stores) => ({ stores }),
      (error: unknown) => ({ error }),
    );
    void loading.then(setResult);
    return () => {
      void loading.then((loaded) => {
        if ('stores' in loaded) loaded.stores.server.getState().session?.lifetime.abort();
      });
    };
  }, [dependencies, i18n]);

  if (result && 'error' in result) throw result.error;
  return result?.stores ?? null;
}
