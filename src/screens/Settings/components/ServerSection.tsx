import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows, type Detail } from '../../../components/layout/DetailRow';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import type { ServerConnection } from '../../../domain/serverConnection';
import { useServerState, useSession } from '../../../hooks/appContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { getApiLabel } from '../../../i18n/describeDetection';
import { useServerActions } from '../hooks/useServerActions';
import { renderListRows, type SettingsRow } from './renderListRows';

interface SavedServerProps {
  connection: ServerConnection;
  onEdit(): void;
}

function SavedServer({ connection, onEdit }: SavedServerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  // The demo neither contacts the saved server nor changes its data on this phone.
  const { isDemo } = useSession();
  const actions = useServerActions(connection);
  const [isConfirming, setIsConfirming] = useState(false);

  const details: Detail[] = [
    { label: t('settings.server.address'), value: connection.baseUrl },
    { label: t('settings.server.api'), value: getApiLabel(connection.apiPrefix, t) },
    { label: t('settings.server.version'), value: connection.serverVersion },
    { label: t('settings.server.lastCheck'), value: formatMoment(connection.lastCheckedAt) },
  ];
  const rows: SettingsRow[] = [
    { icon: 'create-outline', label: t('serverSetup.editTitle'), onPress: onEdit },
    {
      icon: 'pulse-outline',
      label: t('settings.server.retest'),
      trailing: null,
      isHidden: isDemo,
      isBusy: actions.isTesting,
      onPress: actions.testConnection,
    },
    {
      icon: 'unlink-outline',
      label: t('settings.server.disconnect'),
      trailing: null,
      isHidden: isDemo,
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <RowGroup title={t('settings.server.title')}>
        {renderDetailRows(details)}
        {renderListRows(rows)}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.server.disconnectTitle')}
          subtitle={connection.baseUrl}
          message={t('settings.server.disconnectMessage')}
          confirm={{
            label: t('settings.server.disconnectConfirm'),
            variant: 'destructive',
            isBusy: actions.isDisconnecting,
            onPress: actions.disconnectServer,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ServerSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useServerState((state) => state.connection);
  const openServerSetup = (): void => navigation.navigate('ServerSetup');

  if (connection) return <SavedServer connection={connection} onEdit={openServerSetup} />;
  return (
    <RowGroup title={t('settings.server.title')}>
      <ListRow
        icon="server-outline"
        label={t('sync.connectServer')}
        detail={t('settings.server.connectDetail')}
        onPress={openServerSetup}
      />
    </RowGroup>
  );
}
