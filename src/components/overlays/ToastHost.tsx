import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/appContext';
import type { ToastMessage } from '../../stores/overlayStore';
import type { ColorRole } from '../../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';
import { TextButton } from '../controls/TextButton';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the footer of a form. */
const BOTTOM_CLEARANCE = 88;

const KIND_ICONS: Record<ToastMessage['kind'], { name: IconName; color: ColorRole }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'info' },
};

function ToastCard({
  props: toast,
  isVisible,
  hide,
}: ToastConfigParams<ToastMessage>): ReactElement | null {
  const styles = useStyles();
  const isCurrent = useStore(useStores().overlay, (overlay) => overlay.toast === toast);
  // The library only moves a hidden toast off screen, where screen readers would still reach it.
  if (!isVisible || !isCurrent) return null;
  return (
    <View style={styles.toast}>
      <Icon size={22} {...KIND_ICONS[toast.kind]} />
      <View style={styles.texts}>
        <AppText preset="rowTitle">{toast.title}</AppText>
        {toast.detail ? (
          <AppText preset="caption" color="textSecondary" numberOfLines={5}>
            {toast.detail}
          </AppText>
        ) : null}
      </View>
      {toast.action && (
        <TextButton
          label={toast.action.label}
          onPress={() => {
            hide();
            toast.action?.onPress();
          }}
        />
      )}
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
  const { toast, openSheetCount } = useStore(overlay);
  const bottomInset = useSafeAreaInsets().bottom;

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
      bottomOffset: bottomInset + (toast.bottomClearance ?? BOTTOM_CLEARANCE),
      visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
      onHide: () => {
        if (overlay.getState().toast === toast) overlay.setState({ toast: null });
      },
    });
  }, [toast, openSheetCount, overlay, bottomInset]);

  return <ToastOutlet position="bottom" />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
}));
