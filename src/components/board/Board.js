import List from '../List';
import DragArea from './DragArea';
import { useAutoScroll } from './useAutoScroll';

const INITIAL_CARD_COUNT = 4;

/**
 * A list of BoardCards over a docked `tray` of players without a card. Dragging a player to another
 * card calls `onDrop(playerId, targetId)`; for the tray, `targetId` is null. `onDrop` returns a
 * write's `{ isSaved }`.
 */
const Board = ({ tray, onDrop, ...listProps }) => {
  const autoScroll = useAutoScroll();
  return (
    <DragArea autoScroll={autoScroll} onDrop={onDrop}>
      <List initialNumToRender={INITIAL_CARD_COUNT} {...listProps} {...autoScroll.listProps} />
      {tray}
    </DragArea>
  );
};

export default Board;
