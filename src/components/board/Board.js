import { StyleSheet, View } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';
import List from '../list/List';
import DragArea from './DragArea';
import { useAutoScroll } from './useAutoScroll';
import { useDropTargets } from './useDropTargets';

const INITIAL_CARD_COUNT = 4;

const AnimatedList = createAnimatedComponent(List);

/**
 * A list of BoardCards over a docked `tray` of players without a card. Dragging a player to another
 * card calls `onDrop(playerId, targetId)`; for the tray, `targetId` is null. `onDrop` returns a
 * write's `{ isSaved }`.
 */
const Board = ({ tray, onDrop, ...listProps }) => {
  const autoScroll = useAutoScroll();
  const dropTargets = useDropTargets(autoScroll.scrollOffset);
  return (
    <DragArea autoScroll={autoScroll} dropTargets={dropTargets} onDrop={onDrop}>
      <AnimatedList
        testID="cards"
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={
          <View ref={dropTargets.contentOriginRef} testID="contentOrigin" collapsable={false} />
        }
        ListHeaderComponentStyle={styles.contentOrigin}
        {...listProps}
        {...autoScroll.listProps}
      />
      {tray}
    </DragArea>
  );
};

const styles = StyleSheet.create({
  contentOrigin: { position: 'absolute', top: 0 },
});

export default Board;
