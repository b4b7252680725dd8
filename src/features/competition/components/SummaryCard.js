import { View } from 'react-native';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import CountdownRing from './CountdownRing';

/** The prominent card of one competition. Each of `facts` is `{ icon, text }`. */
const SummaryCard = ({ competition, facts, factsStyle, ...cardProps }) => {
  const { formatDate } = useLocale();
  const styles = useStyles(buildStyles);
  return (
    <Card style={styles.card} {...cardProps}>
      <View style={styles.stripe} />
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="labelStrong" color="accentText">
            {formatDate(competition.date)}
          </AppText>
          <AppText variant="title">{competition.name}</AppText>
          {competition.courseName && <AppText>{competition.courseName}</AppText>}
          {competition.courseAddress && (
            <AppText variant="detail" color="secondaryText">
              {competition.courseAddress}
            </AppText>
          )}
        </View>
        <CountdownRing date={competition.date} />
      </View>
      {facts.length > 0 && (
        <View style={[styles.facts, factsStyle]}>
          {facts.map(fact => (
            <IconText key={fact.icon} {...fact} color="text" style={styles.fact} />
          ))}
        </View>
      )}
    </Card>
  );
};

const buildStyles = colors => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radius.xl,
    backgroundColor: colors.accentTint,
  },
  stripe: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.xxs,
    backgroundColor: colors.accent,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexBasis: '60%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  fact: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});

export default SummaryCard;
