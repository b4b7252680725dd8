import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';
import AppText from '../text/AppText';

/** `children` are the buttons for the next step. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.container}>
    <Icon name={icon} size={size.iconHero} color="accentText" />
    <AppText variant="title" role="heading" align="center">
      {title}
    </AppText>
    {message && (
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    )}
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  actions: { gap: spacing.xs, maxWidth: '100%', marginTop: spacing.sm },
});

export default EmptyState;
