import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode, isConnectionError } from '../../domain/inventoryError';
import { useInventoryState, useSession } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { LevelBar } from '../drawings/LevelBar';
import { Notice } from '../layout/Notice';

function SyncProgressBar({
  loadedCount,
  totalCount,
}: {
  loadedCount: number;
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const text = t('sync.progress', { loaded: loadedCount, total: totalCount });
  return (
    <View accessible role="progressbar" aria-label={text} style={styles.progress}>
      <AppText preset="caption" color="textMuted">
        {text}
      </AppText>
      <LevelBar fraction={loadedCount / totalCount} color="accent" />
    </View>
  );
}

/** Says when the data on screen is not the server's current data: demo, offline, failed, partial. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoment } = useFormatters();
  const { isDemo } = useSession();
  const { inventory, syncedAt, error, progress, isSyncing, sync } = useInventoryState(
    (state) => state,
  );
  const openServerSetup = (): void => navigation.navigate('ServerSetup');
  const retry = { label: t('common.retry'), isDisabled: isSyncing, onPress: sync };
  const { skippedRecordCount } = inventory.metadata;

  if (isDemo) {
    const action = { label: t('sync.connectServer'), onPress: openServerSetup };
    return <Notice icon="flask-outline" title={t('sync.demo')} action={action} />;
  }
  if (syncedAt !== null && isConnectionError(error)) {
    const title = t('sync.offline', { time: formatMoment(syncedAt) });
    return <Notice tone="warning" icon="cloud-offline-outline" title={title} action={retry} />;
  }
  // With nothing to show, the screen's own error state says this.
  if (error && (syncedAt !== null || inventory.spools.size > 0)) {
    const { title, detail } = describeError(error, t);
    const edit = { label: t('common.edit'), onPress: openServerSetup };
    return (
      <Notice
        tone="error"
        title={title}
        detail={
          syncedAt === null
            ? detail
            : `${detail} ${t('sync.syncedAt', { time: formatMoment(syncedAt) })}.`
        }
        action={hasErrorCode(error, 'unauthorized', 'redirect') ? edit : retry}
      />
    );
  }
  if (syncedAt === null && progress && progress.totalCount > 0)
    return <SyncProgressBar {...progress} />;
  if (skippedRecordCount > 0) {
    return (
      <Notice icon="warning-outline" title={t('sync.skipped', { count: skippedRecordCount })} />
    );
  }
  return null;
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
