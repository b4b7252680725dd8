import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { size, spacing } from '../../theme/tokens';
import { joinWords } from '../../utils/plainText';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import VirtualList from '../list/VirtualList';
import { useOverlay } from '../overlay/overlayContext';
import AppText from '../text/AppText';
import TrayPlayer from './TrayPlayer';

const INITIAL_PLAYER_COUNT = 6;
const MAX_PLAYERS_WITHOUT_SEARCH = 12;
/** The rendered area, in viewport widths. */
const WINDOW_SIZE = 5;

/**
 * The collapsible content of a tray. `getDetail(player)` and `getBadge(player)` may return a text.
 * `getKeywords(player)` returns the text that the search matches.
 * `onMove(player)` is the accessibility action that replaces dragging.
 */
const TrayPlayers = ({
  title,
  players,
  getDetail,
  getBadge,
  getKeywords,
  onPressPlayer,
  onMove,
}) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(true);

  const handleSearch = () =>
    showMenu({
      title,
      items: players.map(player => ({
        label: player.name,
        detail: joinWords(getDetail(player), getBadge?.(player)),
        keywords: getKeywords(player),
        onPress: () => onPressPlayer(player),
      })),
    });

  const renderPlayer = ({ item }) => (
    <TrayPlayer
      player={item}
      detail={getDetail(item)}
      badge={getBadge?.(item)}
      onPress={onPressPlayer}
      onMove={onMove}
    />
  );

  return (
    <>
      <View style={styles.header}>
        <Touchable
          label={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-up'}
            size={size.iconLarge}
            color="secondaryText"
          />
        </Touchable>
        {players.length > MAX_PLAYERS_WITHOUT_SEARCH && (
          <IconButton
            icon="magnify"
            color="secondaryText"
            label={t('board.findPlayer')}
            onPress={handleSearch}
            style={styles.search}
          />
        )}
      </View>
      {isExpanded && (
        <VirtualList
          horizontal
          data={players}
          renderItem={renderPlayer}
          initialNumToRender={INITIAL_PLAYER_COUNT}
          windowSize={WINDOW_SIZE}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.players}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
  },
  search: { marginRight: spacing.xs },
  players: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});

export default TrayPlayers;
