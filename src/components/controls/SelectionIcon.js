import { size } from '../../theme/tokens';
import Icon from '../display/Icon';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** The state of a control whose `type` is "radio" or "checkbox". */
const SelectionIcon = ({ type, isSelected, selectedColor = 'accentText' }) => (
  <Icon
    name={isSelected ? ICONS[type].selected : ICONS[type].unselected}
    size={size.iconLarge}
    color={isSelected ? selectedColor : 'secondaryText'}
  />
);

export default SelectionIcon;
