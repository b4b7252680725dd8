import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TrayPlayer from './TrayPlayer';

const INITIAL_PLAYER_COUNT = 6;

/** The collapsible dock of `players` without a card. `getBadge(player)` may return a badge text. */
const Tray = ({ title, players, getBadge, onPressPlayer }) => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <View testID="tray" style={[styles.tray, { paddingBottom: insets.bottom }]}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="bodyStrong">{title}</AppText>
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-up'}
          size={size.iconLarge}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && players.length > 0 && (
        <FlatList
          horizontal
          data={players}
          renderItem={({ item }) => (
            <TrayPlayer player={item} badge={getBadge?.(item)} onPress={onPressPlayer} />
          )}
          initialNumToRender={INITIAL_PLAYER_COUNT}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.players}
        />
      )}
    </View>
  );
};

const buildStyles = colors => ({
  tray: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.raisedSurface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.input,
    paddingHorizontal: spacing.md,
  },
  players: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

export default Tray;
