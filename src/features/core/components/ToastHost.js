import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Toast from '../../../components/Toast';
import { size, spacing } from '../../../theme/tokens';
import { undoWrite } from '../createWriteThunk';
import { dismissToast, selectToasts } from '../toastSlice';

const TOAST_DURATION_MS = 5000;

const TimedToast = ({ id, message, undo }) => {
  const dispatch = useDispatch();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(dismissToast(id)), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id]);

  const handleDismiss = () => dispatch(dismissToast(id));
  const handleUndo = () => {
    handleDismiss();
    dispatch(undoWrite(undo));
  };

  return <Toast message={message} onUndo={undo && handleUndo} onDismiss={handleDismiss} />;
};

/** Stacks the toasts above sheets, the keyboard, and a screen's footer, tray or floating button. */
const ToastHost = () => {
  const toasts = useSelector(selectToasts);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + size.bottomClearance + spacing.xl }]}
    >
      {toasts.map(toast => (
        <TimedToast key={toast.id} {...toast} />
      ))}
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.xs },
});

export default ToastHost;
