import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameServer, type ServerConnection } from '../../../domain/serverConnection';
import { useServerState, useSession } from '../../../hooks/appContext';
import { useStorageFailureToast } from '../../../hooks/useStorageFailureToast';
import { useToast } from '../../../hooks/useToast';
import { describeDetection } from '../../../i18n/describeDetection';

export interface ServerActions {
  isTesting: boolean;
  isDisconnecting: boolean;
  testConnection(): Promise<void>;
  disconnectServer(): Promise<void>;
}

export function useServerActions(connection: ServerConnection): ServerActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const showStorageFailure = useStorageFailureToast();
  const { inventory, lifetime } = useSession();
  const { retestServer, disconnectServer } = useServerState((state) => state);
  const [isTesting, setIsTesting] = useState(false);
  const [isDisconnecting, setIsDisconnecting] = useState(false);

  return {
    isTesting,
    isDisconnecting,
    async testConnection() {
      setIsTesting(true);
      const result = await retestServer();
      if (lifetime.signal.aborted) return;
      setIsTesting(false);

      if ('connection' in result && !isSameServer(result.connection, connection)) {
        const title = t('settings.server.moved');
        return showToast({ kind: 'error', title, detail: t('settings.server.movedDetail') });
      }
      showToast(describeDetection(result, t));
      // A server that answers again ends the offline state.
      if ('connection' in result) void inventory.getState().sync();
    },
    async disconnectServer() {
      setIsDisconnecting(true);
      await disconnectServer().catch(showStorageFailure);
      setIsDisconnecting(false);
    },
  };
}
