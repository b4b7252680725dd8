import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import Icon from './Icon';

const TILE_SIZE = 34;

/** An icon in a tinted square. */
const IconTile = ({ icon, isDestructive = false }) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon name={icon} color={isDestructive ? 'error' : 'accentText'} />
    </View>
  );
};

const buildStyles = colors => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  destructive: { backgroundColor: colors.errorTint },
});

export default IconTile;
