import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import Avatar from '../display/Avatar';
import AppText from '../text/AppText';
import DraggablePlayer from './DraggablePlayer';

/**
 * A player on a BoardCard. `children` follow the name, and `hint` says them to a screen reader.
 * `onMove(player)` is the accessibility action that replaces dragging.
 */
const BoardPlayer = ({ player, hint, isDraggable = true, onPress, onMove, children }) => {
  const Row = isDraggable ? DraggablePlayer : Touchable;
  return (
    <Row
      label={player.name}
      accessibilityHint={hint}
      onPress={() => onPress(player)}
      style={styles.row}
      {...(isDraggable && { player, onMove })}
    >
      <Avatar name={player.name} isSmall />
      <AppText variant="bodyStrong" style={styles.name}>
        {player.name}
      </AppText>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1, minWidth: '45%' },
});

export default BoardPlayer;
