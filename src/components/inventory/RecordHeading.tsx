import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { Badge } from '../controls/Badge';

/** Longer names would push the record's figures off the screen at the large size. */
const MAX_LARGE_TITLE_LENGTH = 32;

interface RecordHeadingProps {
  title: string;
  badge?: string | null;
  subtitle: string;
}

/** The name of a record at the top of its screen. */
export function RecordHeading({ title, badge, subtitle }: RecordHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        preset={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'recordTitle'}
      >
        {title}
      </AppText>
      <View style={styles.line}>
        {badge ? (
          <View style={styles.limited}>
            <Badge text={badge} />
          </View>
        ) : null}
        <AppText color="textMuted" style={styles.limited}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  limited: { maxWidth: '100%' },
});
