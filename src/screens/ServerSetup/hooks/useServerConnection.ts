import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isSameServer,
  type ServerAddress,
  type ServerConnection,
} from '../../../domain/serverConnection';
import { useServerState } from '../../../hooks/appContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStorageFailureToast } from '../../../hooks/useStorageFailureToast';
import { useToast } from '../../../hooks/useToast';
import type { DetectionResult } from '../../../stores/serverStore';

type Action = 'test' | 'save';

export interface ServerConnectionFlow {
  runningAction: Action | null;
  /** The test result for the form as it is now. */
  result: DetectionResult | null;
  /** Set while the user is asked whether to replace the saved server. */
  serverChange: { previousUrl: string; confirm(): void; cancel(): void } | null;
  /** `save` tests first, unless a test of `address` has succeeded. */
  runAction(action: Action, address: ServerAddress): Promise<void>;
  /** Drops the current result and that of a test in progress. */
  discardResult(): void;
}

export function useServerConnection(): ServerConnectionFlow {
  const { t } = useTranslation();
  const showToast = useToast();
  const showStorageFailure = useStorageFailureToast();
  const { connection: saved, testServer, connectServer } = useServerState((state) => state);
  const [runningAction, setRunningAction] = useState<Action | null>(null);
  const [result, setResult] = useState<DetectionResult | null>(null);
  const [replacement, setReplacement] = useState<ServerConnection | null>(null);
  /** Only the latest attempt may show or save its result. */
  const attemptNumber = useRef(0);

  useEffect(() => () => void (attemptNumber.current += 1), []);
  useAnnouncement(runningAction && !result ? t('serverSetup.testing') : null);

  async function saveConnection(connection: ServerConnection): Promise<void> {
    setRunningAction('save');
    try {
      await connectServer(connection);
      showToast({ kind: 'success', title: t('serverSetup.connected') });
    } catch {
      setRunningAction(null);
      setReplacement(null);
      showStorageFailure();
    }
  }

  async function runAction(action: Action, address: ServerAddress): Promise<void> {
    attemptNumber.current += 1;
    const ownAttemptNumber = attemptNumber.current;
    const reusedResult = action === 'save' && result && 'connection' in result ? result : null;
    setResult(reusedResult);
    setRunningAction(action);

    const newResult = await (reusedResult ?? testServer(address));
    if (attemptNumber.current !== ownAttemptNumber) return;
    setResult(newResult);
    setRunningAction(null);

    if (action === 'test' || 'failure' in newResult) return;
    if (saved && !isSameServer(saved, newResult.connection)) setReplacement(newResult.connection);
    else await saveConnection(newResult.connection);
  }

  return {
    runningAction,
    result,
    serverChange: saved &&
      replacement && {
        previousUrl: saved.baseUrl,
        confirm: () => void saveConnection(replacement),
        cancel: () => setReplacement(null),
      },
    runAction,
    discardResult() {
      attemptNumber.current += 1;
      setResult(null);
      setRunningAction(null);
    },
  };
}
