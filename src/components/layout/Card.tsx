import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText, type AppTextProps } from '../controls/AppText';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SectionTitle({
  children,
  style,
}: Pick<AppTextProps, 'children' | 'style'>): ReactElement {
  return (
    <AppText role="heading" preset="overline" color="textMuted" style={style}>
      {children}
    </AppText>
  );
}

/** A padded card with a gap between its children. */
export function Card({ title, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
    </View>
  );
}

/** A card of full-width rows with a divider between its direct children. */
export function RowGroup({ title, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {title ? <SectionTitle style={styles.groupTitle}>{title}</SectionTitle> : null}
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  groupTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
