import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/themeContext';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.48;

interface IconCircleProps {
  name: IconName;
  size: number;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconCircle({
  name,
  size,
  color = 'textMuted',
  fill = 'surfaceRaised',
}: IconCircleProps): ReactElement {
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * ICON_SIZE_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
