import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import BoardCell from './BoardCell';
import DraggablePlayer from './DraggablePlayer';

/**
 * A player on a BoardCard, with `detail` under the name and an optional `icon` before that.
 * `onMove(player)` is the accessibility action that replaces dragging.
 */
const BoardPlayer = ({ player, detail, icon, isDraggable = true, onPress, onMove }) => {
  const Control = isDraggable ? DraggablePlayer : Touchable;
  return (
    <BoardCell>
      <Control
        label={player.name}
        accessibilityHint={detail}
        onPress={() => onPress(player)}
        style={styles.player}
        {...(isDraggable && { player, onMove })}
      >
        <AppText variant="bodyStrong">{player.name}</AppText>
        {Boolean(detail) && (
          <View style={styles.detail}>
            {icon && <Icon name={icon} size={size.iconSmall} color="accentText" />}
            <AppText variant="detail" color={icon ? 'accentText' : 'secondaryText'}>
              {detail}
            </AppText>
          </View>
        )}
      </Control>
    </BoardCell>
  );
};

const styles = StyleSheet.create({
  player: { justifyContent: 'center', minHeight: size.touchTarget, paddingHorizontal: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});

export default BoardPlayer;
