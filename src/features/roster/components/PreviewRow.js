import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { size, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { listAssignmentNames } from '../../participant/assignmentLabels';
import { describeLink } from '../../participant/personLabels';
import {
  describeItem,
  getDisplayedStatus,
  getStatusBadge,
  listItemNotes,
  toExcerpt,
} from '../rosterLabels';
import CheckboxRow from './CheckboxRow';
import NamesakeQuestion from './NamesakeQuestion';

const CHECKBOX_WIDTH = size.iconLarge + spacing.sm;

/** One item of buildRosterPreview. `onChoose(id, choice)` records a choice for it. */
const PreviewRow = ({ item, onChoose }) => {
  const { t, formatList } = useLocale();
  const { id, row, participant, changes, candidates, earlierPerson, isLinked, isSelected } = item;

  // Only those attending have a group or car, so any change of attendance removes them from both.
  const changesAttendance = isSelected && changes.some(({ field }) => field === 'attendance');
  const lostAssignments = useSelector(state =>
    changesAttendance ? formatList(listAssignmentNames(t, state, participant.id)) : '',
  );

  const name = toExcerpt(row.values.name ?? t('roster.unnamed'));
  const badge = getStatusBadge(t, getDisplayedStatus(item));
  const details = describeItem(t, item);
  const notes = listItemNotes(t, item, lostAssignments);

  const summary = (
    <View style={styles.summary}>
      <View style={styles.title}>
        <AppText variant="bodyStrong">{name}</AppText>
        <Badge {...badge} />
      </View>
      {details !== '' && (
        <AppText variant="detail" color="secondaryText">
          {details}
        </AppText>
      )}
    </View>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      {item.isSelectable ? (
        <CheckboxRow
          label={name}
          accessibilityHint={joinDetails(badge.label, details)}
          isChecked={isSelected}
          onPress={() => onChoose(id, { isExcluded: isSelected })}
        >
          {summary}
        </CheckboxRow>
      ) : (
        <View style={styles.staticRow}>{summary}</View>
      )}
      {notes.map(note => (
        <IconText key={note.text} style={styles.indented} {...note} />
      ))}
      {earlierPerson && (
        <CheckboxRow
          label={`${name}: ${describeLink(t, earlierPerson)}`}
          isChecked={isLinked}
          isDisabled={!isSelected}
          onPress={() => onChoose(id, { isLinkDeclined: isLinked })}
          style={styles.indented}
        >
          <AppText variant="detail">{describeLink(t, earlierPerson)}</AppText>
        </CheckboxRow>
      )}
      {candidates.length > 0 && (
        <NamesakeQuestion item={item} onAnswer={answer => onChoose(id, { answer })} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  summary: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  staticRow: { flexDirection: 'row', paddingLeft: CHECKBOX_WIDTH },
  indented: { paddingLeft: CHECKBOX_WIDTH },
});

// Each choice rebuilds every item, so the props are compared by value.
export default memo(PreviewRow, isEqual);
