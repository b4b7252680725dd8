import { View } from 'react-native';
import Icon from '../../../components/display/Icon';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';
import { countDaysBetween } from '../../../utils/dateTime';
import { useToday } from '../../core/useClock';

const MIN_DIAMETER = 74;

const CountdownRing = ({ date }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const dayCount = countDaysBetween(useToday(), date);

  if (dayCount <= 0) {
    const isToday = dayCount === 0;
    return (
      <View style={styles.ring}>
        <Icon name={isToday ? 'golf' : 'flag-checkered'} size={size.iconLarge} color="accentText" />
        <AppText variant="caption">
          {isToday ? t('competition.today') : t('competition.finished')}
        </AppText>
      </View>
    );
  }
  // The translation has two lines. The language decides which one contains dayCount.
  const lines = t('competition.daysToGo', { count: dayCount }).split('\n');
  return (
    <View style={styles.ring}>
      {lines.map(line =>
        /\d/.test(line) ? (
          <AppText key={line} variant="title">
            {line}
          </AppText>
        ) : (
          <AppText key={line} variant="caption" color="secondaryText">
            {line}
          </AppText>
        ),
      )}
    </View>
  );
};

const buildStyles = colors => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_DIAMETER,
    minHeight: MIN_DIAMETER,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});

export default CountdownRing;
