import { useAppTheme } from '../../theme/theme';
import Card from '../display/Card';
import ChoiceRow from './ChoiceRow';

/** A ChoiceRow in a card of its own. */
const ChoiceCard = rowProps => {
  const { colors } = useAppTheme();
  return (
    <Card isPadded={false} style={rowProps.isSelected && { borderColor: colors.accent }}>
      <ChoiceRow {...rowProps} />
    </Card>
  );
};

export default ChoiceCard;
