import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/appContext';
import type { ToastMessage } from '../../stores/overlayStore';
import type { ColorRole } from '../../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/metrics';
import { ColorSchemeContext, createStylesHook } from '../../theme/themeContext';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { Icon, type IconName } from '../controls/Icon';
import { Message } from '../layout/Message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** With large text, a toast above a footer taller than this share of the window would be cut off. */
const MAX_CLEARANCE_RATIO = 0.3;

const KIND_ICONS: Record<ToastMessage['kind'], { name: IconName; color: ColorRole }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'info' },
};

/** Dark in both colour schemes, so that it stands out from the cards under it. */
function ToastCard({
  props: toast,
  isVisible,
  hide,
}: ToastConfigParams<ToastMessage>): ReactElement | null {
  const styles = useStyles();
  const isCurrent = useStore(useStores().overlay, (overlay) => overlay.toast === toast);
  // The library only moves a hidden toast off screen, where screen readers would still reach it.
  if (!isVisible || !isCurrent) return null;
  const { action } = toast;
  return (
    <View style={styles.toast}>
      <ColorSchemeContext value="dark">
        <Message
          icon={<Icon size={22} {...KIND_ICONS[toast.kind]} />}
          titlePreset="rowTitle"
          title={toast.title}
          detail={toast.detail}
          detailLineCount={5}
          action={
            action && {
              label: action.label,
              onPress() {
                hide();
                action.onPress();
              },
            }
          }
        />
      </ColorSchemeContext>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: (params) => <ToastCard {...params} /> };

/** Where toasts appear. A sheet has its own outlet, because its native modal covers the app's. */
export function ToastOutlet({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position={position} topOffset={insets.top + spacing.sm} />;
}

/** Shows and announces the overlay store's toast, and carries it over when a sheet closes. */
export function ToastHost(): ReactElement {
  const { overlay } = useStores();
  const { toast, bottomBar, openSheetCount } = useStore(overlay);
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance exists only on iOS, and covers a form's footer.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const keyboardOffset = Math.max(keyboardHeight - insets.bottom, 0);
  const { isStacked } = useLayoutMode();
  const windowHeight = useWindowDimensions().height;
  const maxBarHeight = isStacked ? windowHeight * MAX_CLEARANCE_RATIO : Infinity;
  const barHeight = Math.min(bottomBar?.height ?? 0, maxBarHeight);
  const bottomOffset = keyboardOffset + Math.max(barHeight, insets.bottom) + spacing.md;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.detail].filter(Boolean).join('. '),
    );
  }, [toast]);

  useEffect(() => {
    if (!toast) return;
    const isBrief = toast.kind !== 'error' && !toast.action;
    Toast.show({
      props: toast,
      avoidKeyboard: false,
      bottomOffset,
      visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
      onHide: () => {
        if (overlay.getState().toast === toast) overlay.setState({ toast: null });
      },
    });
  }, [toast, openSheetCount, overlay, bottomOffset]);

  return <ToastOutlet position="bottom" />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
}));
