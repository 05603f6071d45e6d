import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { ToastOutlet } from './ToastHost';
import { useSheetPresentation } from './useSheetPresentation';

const ANIMATION = { duration: 200 };
const SLIDE_DISTANCE = 120;
/** Android calls `onShow` before the modal's window has focus, and opens no keyboard until it has. */
const ANDROID_FOCUS_DELAY_MS = 200;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. Called for the close button, the backdrop and Android back. */
  onClose(): void;
  /** The sheet cannot be closed while it saves. */
  isBusy?: boolean;
  /** The field that takes focus once the sheet is on screen. */
  initialFocusRef?: RefObject<TextInput | null>;
  /** Fills the screen without a scroll view or gutter, for content that is a virtualised list. */
  hasList?: boolean;
  /** Limits the height of a list that is too short to fill the screen. */
  listHeight?: number;
  /** Buttons that stay reachable above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while mounted. For a second step, change the props and children of the same sheet. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  isBusy = false,
  initialFocusRef,
  hasList = false,
  listHeight,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPresented = useSheetPresentation();

  // The modal itself does not animate: iOS would refuse the next one until it had finished.
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ANIMATION)), [progress]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  function focusInitialField(): void {
    const focusField = (): void => initialFocusRef?.current?.focus();
    if (Platform.OS === 'android') setTimeout(focusField, ANDROID_FOCUS_DELAY_MS);
    else focusField();
  }

  function closeSheet(): void {
    if (isBusy) return;
    progress.set(
      withTiming(0, ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={isPresented}
      onShow={focusInitialField}
      onRequestClose={closeSheet}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={closeSheet}
          style={[
            styles.sheet,
            hasList && listHeight === undefined && styles.fill,
            { paddingBottom: insets.bottom },
            sheetStyle,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" preset="heading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText preset="caption" color="textMuted" numberOfLines={1}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              isDisabled={isBusy}
              onPress={closeSheet}
            />
          </View>
          {hasList ? (
            <View
              style={listHeight === undefined ? styles.fill : { flexShrink: 1, height: listHeight }}
            >
              {children}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastOutlet position="top" />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
