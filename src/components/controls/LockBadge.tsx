import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WriteLock } from '../../hooks/useWriteGuard';
import { Icon, type IconName } from './Icon';

export const LOCK_ICONS: Record<WriteLock, IconName> = {
  subscription: 'lock-closed',
  offline: 'cloud-offline-outline',
};

/** Marks the top right corner of a locked tile or round button. */
export function LockBadge({ lock, inset }: { lock: WriteLock; inset: number }): ReactElement {
  return (
    <View style={[styles.badge, { top: inset, right: inset }]}>
      <Icon name={LOCK_ICONS[lock]} size={12} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute' } });
