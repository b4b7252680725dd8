import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import VirtualList from '../list/VirtualList';
import { useOverlay } from '../overlay/overlayContext';
import AppText from '../text/AppText';
import { TRAY_TARGET_ID } from './dragContext';
import DropTarget from './DropTarget';
import TrayPlayer from './TrayPlayer';

const INITIAL_PLAYER_COUNT = 6;
const MAX_PLAYERS_WITHOUT_SEARCH = 12;
/** The rendered area, in viewport widths. */
const WINDOW_SIZE = 5;

/**
 * The collapsible dock of `players` without a card. `getBadge(player)` may return a badge text.
 * `onMove(player)` is the accessibility action that replaces dragging.
 */
const Tray = ({ title, players, getBadge, onPressPlayer, onMove }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { showMenu } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(true);

  const handleSearch = () =>
    showMenu({
      title,
      items: players.map(player => ({
        label: player.name,
        detail: getBadge?.(player),
        keywords: player.reading,
        onPress: () => onPressPlayer(player),
      })),
    });

  const renderPlayer = ({ item }) => (
    <TrayPlayer player={item} badge={getBadge?.(item)} onPress={onPressPlayer} onMove={onMove} />
  );

  return (
    <DropTarget
      testID="tray"
      targetId={TRAY_TARGET_ID}
      style={[styles.tray, { paddingBottom: insets.bottom }]}
    >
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
      {isExpanded && players.length > 0 && (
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
    </DropTarget>
  );
};

const buildStyles = colors => ({
  tray: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.raisedSurface },
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.input,
    paddingHorizontal: spacing.md,
  },
  search: { marginRight: spacing.xs },
  players: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

export default Tray;
