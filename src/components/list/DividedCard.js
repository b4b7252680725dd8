import { Children } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import Card from '../display/Card';

/** A fixed number of rows in one card, with dividers. */
const DividedCard = ({ children, ...cardProps }) => {
  const styles = useStyles(buildStyles);
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const buildStyles = colors => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});

export default DividedCard;
