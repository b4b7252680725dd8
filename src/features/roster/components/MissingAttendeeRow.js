import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import AppText from '../../../components/text/AppText';
import SectionHeading from '../../../components/text/SectionHeading';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';
import { listAssignmentNames } from '../../participant/assignmentLabels';

/** The offer to decline a `participant` who attends but is not in the pasted text. */
const MissingAttendeeRow = ({ participant, isFirst, isDeclined, onToggle }) => {
  const { t, formatList } = useLocale();
  const namesakeDetail = useNamesakeDetail(participant.id);
  const assignments = useSelector(state =>
    formatList(listAssignmentNames(t, state, participant.id)),
  );

  return (
    <View style={styles.row}>
      {isFirst && (
        <View>
          <SectionHeading title={t('roster.missingTitle')} />
          <AppText variant="detail" color="secondaryText">
            {t('roster.missingHint')}
          </AppText>
        </View>
      )}
      <ChoiceCard
        role="checkbox"
        label={t('roster.declineMissing', { name: participant.name })}
        detail={joinDetails(namesakeDetail, assignments)}
        isSelected={isDeclined}
        onPress={onToggle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});

export default MissingAttendeeRow;
