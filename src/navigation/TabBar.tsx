import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/controls/AppText';
import { Icon } from '../components/controls/Icon';
import { Touchable } from '../components/controls/Touchable';
import { useBottomBarLayout } from '../hooks/useBottomBarLayout';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/themeContext';
import { fonts } from '../theme/typography';
import { TABS } from './tabs';

/** VoiceOver has no trait for `tab` or `tablist`. It announces buttons in a `tabbar` as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleLayout = useBottomBarLayout();

  return (
    <View
      accessibilityRole={ROLES.bar}
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, icon, activeIcon }, index) => {
        const isSelected = index === state.index;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role={ROLES.tab}
            label={label}
            isSelected={isSelected}
            style={styles.tab}
            onPress={() => {
              // Lists scroll to the top on this event.
              navigation.emit({
                type: 'tabPress',
                target: state.routes[index]?.key,
                canPreventDefault: true,
              });
              if (!isSelected) navigation.navigate(name);
            }}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? activeIcon : icon}
                size={21}
                color={isSelected ? 'onAccent' : 'textMuted'}
              />
            </View>
            <AppText
              preset="badge"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={!isSelected && styles.idleLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accent },
  idleLabel: { fontFamily: fonts.medium },
}));
