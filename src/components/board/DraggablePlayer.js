import { useContext } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLocale } from '../../i18n/locale';
import Touchable from '../controls/Touchable';
import { DragContext, TargetIdContext } from './dragContext';

const LIFTED_OPACITY = 0.3;

/** A Touchable that a long press lifts. `onMove(player)` replaces the drag for screen readers. */
const DraggablePlayer = ({ player, onMove, ...touchableProps }) => {
  const { t } = useLocale();
  const { drag, recordPress } = useContext(DragContext);
  const sourceId = useContext(TargetIdContext);

  // A worklet copies what it captures to the UI thread, so it takes the id and not the record.
  const playerId = player.id;
  const liftedStyle = useAnimatedStyle(() => ({
    opacity: drag.get()?.playerId === playerId ? LIFTED_OPACITY : 1,
  }));

  // A touch is recorded before it bubbles to DragArea.
  const handleTouchStart = () => recordPress({ player, sourceId });

  return (
    <Animated.View onTouchStart={handleTouchStart} style={liftedStyle}>
      <Touchable
        actions={[{ label: t('common.moveTo'), onPress: () => onMove(player) }]}

        {...touchableProps}
      />
    </Animated.View>
  );
};

export default DraggablePlayer;
