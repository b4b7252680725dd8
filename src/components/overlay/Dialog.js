import { ScrollView, View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import AppText from '../text/AppText';
import Overlay from './Overlay';

const MAX_WIDTH = 340;

/** `children` are the dialog's controls. They scroll too: above a keyboard they may not fit. */
const Dialog = ({ title, message, onDismiss, children }) => {
  const styles = useStyles(buildStyles);
  return (
    <Overlay position="center" onDismiss={onDismiss} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.text}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
    </Overlay>
  );
};

const buildStyles = colors => ({
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
  text: { gap: spacing.xs },
});

export default Dialog;
