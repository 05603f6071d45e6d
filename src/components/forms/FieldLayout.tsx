import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" preset="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

export interface FieldLayoutProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  help?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or help below. The control carries the accessible name. */
export function FieldLayout({
  label,
  error,
  help,
  containerStyle,
  children,
}: FieldLayoutProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText preset="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && help ? (
        <AppText preset="caption" color="textMuted">
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
