import { sumBy } from 'es-toolkit/math';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { getPrintedLength } from '../../utils/printedLength';
import AppText from '../text/AppText';

/** The window width, at a font scale of 1, that one statistic needs to show a six-digit amount. */
const MIN_WIDTH_PER_STATISTIC = 120;

/** The window width, at a font scale of 1, that each half-width character of a value needs. */
const MIN_WIDTH_PER_CHARACTER = 11;

/**
 * Shows `statistics`, each `{ label, value, color? }`, between vertical rules, or one under
 * another when they do not fit.
 */
const StatisticRow = ({ statistics }) => {
  const styles = useStyles(buildStyles);
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.max(
    statistics.length * MIN_WIDTH_PER_STATISTIC,
    sumBy(statistics, ({ value }) => getPrintedLength(value)) * MIN_WIDTH_PER_CHARACTER,
  );
  const isStacked = width < minWidth * fontScale;
  return (
    <View style={!isStacked && styles.row}>
      {statistics.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.line : [styles.column, index > 0 && styles.rule]}
        >
          <AppText variant="detail" color="secondaryText" align="center">
            {label}
          </AppText>
          <AppText variant="bodyStrong" color={color} align="center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const buildStyles = colors => ({
  row: { flexDirection: 'row' },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxs,
  },
  rule: { borderLeftWidth: 1, borderLeftColor: colors.border },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});

export default StatisticRow;
