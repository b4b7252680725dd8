import { ActivityIndicator } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useAppTheme } from '../../theme/theme';
import Button from '../controls/Button';
import Dialog from '../overlay/Dialog';
import ProgressBar from './ProgressBar';

/**
 * Covers the screen during slow work, so that the work cannot be requested twice. Work whose
 * `fraction` is null shows a spinner, and cannot be cancelled.
 */
const ProgressDialog = ({ title, fraction, onCancel }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const isCancellable = fraction !== null;
  return (
    <Dialog title={title} onDismiss={isCancellable ? onCancel : () => {}}>
      {isCancellable ? (
        <>
          <ProgressBar fraction={fraction} />
          <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.accentText} />
      )}
    </Dialog>
  );
};

export default ProgressDialog;
