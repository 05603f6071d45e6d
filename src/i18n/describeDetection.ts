import type { TFunction } from 'i18next';
import type { ApiPrefix } from '../domain/serverConnection';
import type { ToastMessage } from '../stores/overlayStore';
import type { DetectionResult } from '../stores/serverStore';

const API_KINDS = { '/api/v1': 'native', '/spoolman/api/v1': 'compatibility' } as const;

export function getApiLabel(apiPrefix: ApiPrefix, t: TFunction): string {
  return t(`serverSetup.apis.${API_KINDS[apiPrefix]}`);
}

/** The detected API and version, or the cause of the failure and what to try. */
export function describeDetection(result: DetectionResult, t: TFunction): ToastMessage {
  if ('connection' in result) {
    const { apiPrefix, serverVersion: version } = result.connection;
    const detail = t('serverSetup.foundDetail', { api: getApiLabel(apiPrefix, t), version });
    return { kind: 'success', title: t('serverSetup.found'), detail };
  }
  const { failure } = result;
  const hasOwnTitle = failure === 'unauthorized' || failure === 'cleartextBlocked';
  return {
    kind: 'error',
    title: hasOwnTitle ? t(`errors.title.${failure}`) : t('serverSetup.notFound'),
    detail: t(`serverSetup.failures.${failure}`),
  };
}
