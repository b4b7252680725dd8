import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useLocale } from '../../i18n/locale';
import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import Dialog from './Dialog';
import MenuPanel from './MenuPanel';
import { OverlayContext } from './overlayContext';

/**
 * Hosts every panel and dialog, and hides the screen under them from screen readers. The component
 * `TopLayer` renders above them, with the props `hasOpenOverlay` and `toastMargins`.
 */
const OverlayProvider = ({ TopLayer, children }) => {
  const { t } = useLocale();
  const [menu, setMenu] = useState(null);
  const [dialog, setDialog] = useState(null);
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const [toastMargins, setToastMargins] = useState({ bottom: 0, right: 0 });
  const hasOpenOverlay = openOverlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOpenOverlayCount(count => count + 1);
    return () => setOpenOverlayCount(count => count - 1);
  }, []);

  const overlay = useMemo(() => {
    const showDialog = options => new Promise(resolve => setDialog({ ...options, resolve }));
    const confirmAction = async ({
      confirmLabel,
      cancelLabel = t('common.cancel'),
      isDestructive = false,
      ...options
    }) => {
      const choices = [
        { value: false, label: cancelLabel, variant: 'secondary' },
        { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      ];
      return (await showDialog({ ...options, choices })) === true;
    };
    const dismissOverlays = () => {
      setMenu(null);
      setDialog(null);
    };
    return {
      showMenu: setMenu,
      showDialog,
      confirmAction,
      dismissOverlays,
      registerOverlay,
      setToastMargin: (edge, distance) =>
        setToastMargins(margins => ({ ...margins, [edge]: distance })),
    };
  }, [t, registerOverlay]);

  // A dialog that is replaced or removed without an answer counts as dismissed.
  useEffect(() => () => dialog?.resolve(null), [dialog]);

  const closeDialog = value => {
    setDialog(null);
    dialog.resolve(value);
  };

  return (
    <OverlayContext value={overlay}>
      <Portal.Host>
        {/* A flattened view would be recreated, with every screen in it, when aria-hidden changes. */}
        <View collapsable={false} aria-hidden={hasOpenOverlay} style={styles.content}>
          {children}
        </View>
        {menu && <MenuPanel key={menu.title} {...menu} onDismiss={() => setMenu(null)} />}
        {dialog && (
          <Dialog title={dialog.title} message={dialog.message} onDismiss={() => closeDialog(null)}>
            <ButtonRow>
              {dialog.choices.map(({ value, label, variant }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => closeDialog(value)}
                />
              ))}
            </ButtonRow>
          </Dialog>
        )}
      </Portal.Host>
      <TopLayer hasOpenOverlay={hasOpenOverlay} toastMargins={toastMargins} />
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default OverlayProvider;
