import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';
import Icon from '../display/Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color, style, ...touchableProps }) => (
  <Touchable style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} size={size.iconLarge} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
