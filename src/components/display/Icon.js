import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../../theme/theme';
import { size as sizeTokens } from '../../theme/tokens';

/** A decorative icon. `color` is a key of the theme's colors. */
const Icon = ({ name, size = sizeTokens.icon, color = 'text' }) => {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default Icon;
