import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Toast from '../../../components/feedback/Toast';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { undoWrite } from '../createWriteThunk';
import { dismissToast, selectToasts } from '../toastSlice';

const TOAST_DURATION_MS = 5000;
const MAX_VISIBLE_TOASTS = 2;

/** A hidden toast keeps its timer, and returns if a newer one closes before the timeout. */
const TimedToast = ({ id, message, undo, newerToastCount }) => {
  const dispatch = useDispatch();
  // With large text, two toasts would cover the screen.
  const maxVisibleCount = useIsLargeText() ? 1 : MAX_VISIBLE_TOASTS;
  const { dismissOverlays } = useOverlay();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(dismissToast(id)), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id]);

  const handleDismiss = () => dispatch(dismissToast(id));
  const handleUndo = () => {
    handleDismiss();
    // An open menu lists actions for the state before the Undo.
    dismissOverlays();
    dispatch(undoWrite(undo));
  };

  if (newerToastCount >= maxVisibleCount) {
    return null;
  }
  return (
    <Toast
      message={message}
      isCompact={newerToastCount > 0}
      onUndo={undo && handleUndo}
      onDismiss={handleDismiss}
    />
  );
};

/**
 * Docks the toasts at the bottom edge, or on the keyboard or a screen's footer or tray. With
 * `hasOpenOverlay` they move to the top, clear of the panel's or dialog's buttons.
 */
const ToastHost = ({ hasOpenOverlay, toastMargins }) => {
  const toasts = useSelector(selectToasts);
  const insets = useSafeAreaInsets();
  const position = hasOpenOverlay
    ? { top: insets.top + spacing.xs }
    : {
        bottom: Math.max(insets.bottom, toastMargins.bottom) + spacing.xxs,
        right: toastMargins.right + spacing.xs,
      };
  return (
    <KeyboardStickyView
      testID="toasts"
      pointerEvents="box-none"
      enabled={!hasOpenOverlay}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      {toasts.map((toast, index) => (
        <TimedToast key={toast.id} {...toast} newerToastCount={toasts.length - 1 - index} />
      ))}
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.xs, right: spacing.xs, gap: spacing.xxs },
});

export default ToastHost;
