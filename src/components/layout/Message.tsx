import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { TextButton } from '../controls/TextButton';
import type { PressProps } from '../controls/Touchable';

/** With less room for the icon and the texts, in points at the default font size, the action wraps. */
const MIN_BODY_WIDTH = 140;

interface MessageProps {
  icon: ReactElement;
  title: string;
  titlePreset: 'label' | 'rowTitle';
  detail?: string;
  detailLineCount?: number;
  action?: PressProps;
}

/** The content of a notice or a toast. */
export function Message({
  icon,
  title,
  titlePreset,
  detail,
  detailLineCount,
  action,
}: MessageProps): ReactElement {
  const flexBasis = MIN_BODY_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.message}>
      <View style={[styles.body, { flexBasis }]}>
        {icon}
        <View style={styles.texts}>
          <AppText preset={titlePreset}>{title}</AppText>
          {detail ? (
            <AppText preset="caption" color="textSecondary" numberOfLines={detailLineCount}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, alignSelf: 'center', gap: spacing.xxs },
  // The touch area reaches into the padding instead of adding to the height.
  action: { maxWidth: '100%', marginLeft: 'auto', marginVertical: -spacing.md },
});
