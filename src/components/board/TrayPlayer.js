import { memo } from 'react';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { joinWords } from '../../utils/plainText';
import Avatar from '../display/Avatar';
import Badge from '../display/Badge';
import AppText from '../text/AppText';
import DraggablePlayer from './DraggablePlayer';

const TrayPlayer = ({ player, detail, badge, onPress, onMove }) => {
  const styles = useStyles(buildStyles);
  return (
    <DraggablePlayer
      player={player}
      onMove={onMove}
      label={player.name}
      accessibilityHint={joinWords(detail, badge)}
      onPress={() => onPress(player)}
      style={styles.chip}
    >
      <Avatar name={player.name} isSmall />
      <AppText variant="bodyStrong">{player.name}</AppText>
      {detail && (
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      )}
      {badge && <Badge label={badge} tone="warning" />}
    </DraggablePlayer>
  );
};

const buildStyles = colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    marginHorizontal: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});

export default memo(TrayPlayer);
