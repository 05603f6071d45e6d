import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

const FOOTER_HEIGHT = CONTROL_HEIGHT + 2 * spacing.md;
/** Keeps the focused field and the error under it clear of the footer. */
const FOCUSED_FIELD_CLEARANCE = FOOTER_HEIGHT + 56;

interface FormScreenProps {
  /** Leaving by back button, back gesture or Android back asks first. */
  hasUnsavedChanges: boolean;
  /** Buttons that stay reachable above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function FormScreen({
  hasUnsavedChanges,
  footer,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleFooterLayout = useBottomBarLayout();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
      {blockedAction && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirm={{
            label: t('common.discard.confirm'),
            variant: 'destructive',
            onPress: () => navigation.dispatch(blockedAction),
          }}
          cancelLabel={t('common.discard.keepEditing')}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
