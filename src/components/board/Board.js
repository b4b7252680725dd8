import { StyleSheet, View } from 'react-native';
import List from '../List';

const INITIAL_CARD_COUNT = 4;

/** A list of BoardCards over a docked `tray` of players without a card. */
const Board = ({ tray, ...listProps }) => (
  <View style={styles.board}>
    <List initialNumToRender={INITIAL_CARD_COUNT} {...listProps} />
    {tray}
  </View>
);

const styles = StyleSheet.create({
  board: { flex: 1 },
});

export default Board;
