import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Touchable from '../Touchable';

/** A player on a BoardCard. `children` follow the name, and `hint` says them to a screen reader. */
const BoardPlayer = ({ player, hint, onPress, children }) => (
  <Touchable
    label={player.name}
    accessibilityHint={hint}
    onPress={() => onPress(player)}
    style={styles.row}
  >
    <Avatar name={player.name} isSmall />
    <AppText variant="bodyStrong" style={styles.name}>
      {player.name}
    </AppText>
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
});

export default BoardPlayer;
