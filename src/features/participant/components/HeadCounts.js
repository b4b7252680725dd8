import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { selectCompetition, selectHeadCounts } from '../../core/selectors';
import { listHeadCountFacts } from '../listHeadCountFacts';

/** One line with the player limit and the party count. It is absent while neither is in use. */
const HeadCounts = () => {
  const { t } = useLocale();
  const facts = listHeadCountFacts(
    t,
    useSelector(selectCompetition),
    useSelector(selectHeadCounts),
  );

  return (
    facts.length > 0 && (
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {joinDetails(...facts.map(fact => fact.text))}
      </AppText>
    )
  );
};

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md },
});

export default HeadCounts;
