import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import { ignoreRepeatedPress } from '../controls/ignoreRepeatedPress';
import { useOverlay } from './overlayContext';

/**
 * A panel over a scrim, shown while it is mounted and kept above the keyboard. The scrim and
 * Android Back call `onDismiss`. It is not a native modal, so toasts show above it. Its children
 * render outside the navigator and cannot use navigation hooks.
 */
const Overlay = ({ position, onDismiss, style, children }) => {
  const { t } = useLocale();
  const { registerOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  // Paper's Modal fades in only when `visible` changes.
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    setIsVisible(true);
    return registerOverlay();
  }, [registerOverlay]);

  const maxHeight = frame.height - keyboardHeight - insets.top - spacing.xxl;
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={ignoreRepeatedPress(onDismiss)}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles[position], { marginBottom: keyboardHeight }]}
      >
        <View role="dialog" style={[style, { maxHeight }]}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.md },
});

export default Overlay;
