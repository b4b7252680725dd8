import { ScrollView } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Overlay from './Overlay';

const MAX_WIDTH = 340;

/** `children` are the dialog's controls. They stay visible while a long message scrolls. */
const Dialog = ({ title, message, onDismiss, children }) => {
  const styles = useStyles(buildStyles);
  return (
    <Overlay position="center" onDismiss={onDismiss} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </ScrollView>
      {children}
    </Overlay>
  );
};

const buildStyles = colors => ({
  dialog: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_WIDTH,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.xs },
});

export default Dialog;
