import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';
import AppText from './AppText';

/** One line of metadata. */
const IconText = ({ icon, text, color = 'secondaryText', style }) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={size.iconSmall} color={color} />
    <AppText variant="detail" color={color}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});

export default IconText;
