import { View } from 'react-native';
import { useStyles } from '../theme/theme';
import { size, spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** One option of a single (`role="radio"`) or multiple (`role="checkbox"`) choice. */
const ChoiceCard = ({ label, detail, role = 'radio', isSelected, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <Card
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      isPadded={false}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={size.iconLarge}
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const buildStyles = colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    padding: spacing.sm,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1 },
});

export default ChoiceCard;
