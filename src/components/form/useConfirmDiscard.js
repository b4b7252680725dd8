import { useLocale } from '../../i18n/locale';
import { useOverlay } from '../overlay/overlayContext';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export const useConfirmDiscard = () => {
  const { t } = useLocale();
  const { confirmAction } = useOverlay();
  return () =>
    confirmAction({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
};
