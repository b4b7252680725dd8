import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/theme';
import { useToastDock } from '../overlay/useToastMargin';
import { TRAY_TARGET_ID } from './dragContext';
import DropTarget from './DropTarget';
import EmptyTray from './EmptyTray';
import TrayPlayers from './TrayPlayers';

/** The dock of `players` without a card. The other props are those of TrayPlayers. */
const Tray = ({ title, players, ...playerProps }) => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const dockToasts = useToastDock();
  return (
    <DropTarget
      testID="tray"
      targetId={TRAY_TARGET_ID}
      onLayout={dockToasts}
      style={[styles.tray, { paddingBottom: insets.bottom }]}
    >
      {players.length === 0 ? (
        <EmptyTray title={title} />
      ) : (
        <TrayPlayers title={title} players={players} {...playerProps} />
      )}
    </DropTarget>
  );
};

const buildStyles = colors => ({
  tray: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.raisedSurface },
});

export default Tray;
