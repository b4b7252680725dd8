import { mapValues } from 'es-toolkit/object/mapValues';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { findNextItem, getTypicalDayTimes } from '../../../domain/schedule/runSheet';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectCompetition, selectRunSheetItems } from '../../core/selectors';
import { useCurrentTime, useToday } from '../../core/useClock';
import { exportSheet } from '../../sheet/exportSheet';
import { buildRunSheet } from '../buildRunSheet';
import TimelineRow from '../components/TimelineRow';
import TodayStatus from '../components/TodayStatus';
import { addTypicalDay } from '../runSheetThunks';
import { useScrollToItem } from '../useScrollToItem';

const RunSheetScreen = ({ navigation }) => {
  const { t, formatTime } = useLocale();
  const dispatch = useDispatch();
  const competition = useSelector(selectCompetition);
  const items = useSelector(selectRunSheetItems);
  const currentTime = useCurrentTime();
  const isCompetitionDay = useToday() === competition.date;
  // Null until the organiser chooses a view; until then the date decides.
  const [chosenView, setChosenView] = useState(null);
  const view = chosenView ?? (isCompetitionDay ? 'today' : 'all');
  const isHighlighting = view === 'today' && isCompetitionDay;
  const nextItem = findNextItem(items, currentTime);
  const hasItems = items.length > 0;
  const scrollProps = useScrollToItem(isHighlighting ? nextItem : undefined);

  const handleAdd = () => navigation.navigate('RunSheetItemForm');

  const exportAction = {
    icon: 'printer-outline',
    label: t('runSheet.export'),
    onPress: () => dispatch(exportSheet(buildRunSheet)),
  };

  const renderItem = ({ item }) => (
    <TimelineRow
      item={item}
      isNext={isHighlighting && item.time === nextItem?.time}
      isPast={isHighlighting && item.time < currentTime}
    />
  );

  const emptyState = (
    <EmptyState
      icon="timeline-clock-outline"
      title={t('runSheet.emptyTitle')}
      message={t('runSheet.emptyMessage', mapValues(getTypicalDayTimes(competition), formatTime))}
    >
      <Button label={t('runSheet.addTypicalDay')} onPress={() => dispatch(addTypicalDay())} />
      <Button label={t('runSheet.add')} variant="secondary" onPress={handleAdd} />
    </EmptyState>
  );

  return (
    <Screen title={t('hub.runSheet')} action={hasItems && exportAction}>
      {hasItems && (
        <View style={styles.viewBar}>
          <SegmentedControl
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'today', label: t('runSheet.today') },
            ]}
            value={view}
            onChange={setChosenView}
          />
          {view === 'today' && (
            <TodayStatus
              date={competition.date}
              isCompetitionDay={isCompetitionDay}
              currentTime={currentTime}
              nextItem={nextItem}
            />
          )}
        </View>
      )}
      <List data={items} renderItem={renderItem} ListEmptyComponent={emptyState} {...scrollProps} />
      {hasItems && <FloatingButton label={t('runSheet.add')} onPress={handleAdd} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewBar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

export default RunSheetScreen;
