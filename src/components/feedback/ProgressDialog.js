import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import Dialog from '../overlay/Dialog';

/** Covers the screen during slow work, so that the work cannot be requested twice. */
const ProgressDialog = ({ title }) => {
  const { colors } = useAppTheme();
  return (
    <Dialog title={title} onDismiss={() => {}}>
      <ActivityIndicator size="large" color={colors.accentText} />
    </Dialog>
  );
};

export default ProgressDialog;
