import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/controls/IconButton';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { size, spacing } from '../../../theme/tokens';
import { toSearchKey } from '../../../utils/text';
import { joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';
import { listItemNotes, listItemOffers, listLostAssignments } from '../previewItemNotes';
import { describeItem, getDisplayedStatus, getItemName, getStatusBadge } from '../rosterLabels';
import { useRowMenus } from '../useRowMenus';
import CheckboxRow from './CheckboxRow';
import RowQuestions from './RowQuestions';

const CHECKBOX_WIDTH = size.iconLarge + spacing.sm;

/** One item of useRosterPreview. `onChoose(id, choice)` gets a RowChoice, and `onRename` the row. */
const PreviewRow = ({ item, onChoose, onRename }) => {
  const locale = useLocale();
  const { t, formatList } = locale;
  const { id, row, participant, isExcluded } = item;
  const handlers = { onChoose: choice => onChoose(id, choice), onRename: () => onRename(row) };
  const { showActions, showParticipants } = useRowMenus(item, handlers);
  const lostAssignments = useSelector(state => formatList(listLostAssignments(t, state, item)));

  const name = getItemName(t, item);
  const isRenamed = participant && toSearchKey(participant.name) !== toSearchKey(name);
  const badge = getStatusBadge(t, getDisplayedStatus(item));
  const namesakeDetail = useNamesakeDetail(participant?.id);
  const details = joinDetails(namesakeDetail, describeItem(locale, item));

  const summary = (
    <View style={styles.flexible}>
      <View style={styles.title}>
        <AppText variant="bodyStrong">{isRenamed ? `${name} → ${participant.name}` : name}</AppText>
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
      <View style={styles.head}>
        {item.isSelectable ? (
          <CheckboxRow
            label={name}
            accessibilityHint={joinDetails(badge.label, details)}
            isChecked={!isExcluded}
            onPress={() => onChoose(id, { isExcluded: !isExcluded })}
            style={styles.flexible}
          >
            {summary}
          </CheckboxRow>
        ) : (
          <View style={styles.staticRow}>{summary}</View>
        )}
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          label={t('roster.editRow', { name })}
          onPress={showActions}
        />
      </View>
      {listItemNotes(t, item, lostAssignments).map(note => (
        <IconText key={note.text} style={styles.indented} {...note} />
      ))}
      <RowQuestions item={item} {...handlers} onShowParticipants={showParticipants} />
      {listItemOffers(t, item).map(({ label, isChecked, choice }) => (
        <CheckboxRow
          key={label}
          label={`${name}: ${label}`}
          isChecked={isChecked}
          isDisabled={isExcluded}
          onPress={() => onChoose(id, choice)}
          style={styles.indented}
        >
          <AppText variant="detail">{label}</AppText>
        </CheckboxRow>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  flexible: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  staticRow: { flex: 1, flexDirection: 'row', paddingLeft: CHECKBOX_WIDTH },
  indented: { paddingLeft: CHECKBOX_WIDTH },
});

// Each choice rebuilds every item, so the props are compared by value.
export default memo(PreviewRow, isEqual);
