import { useCallback, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import FormRows from '../../../components/form/FormRows';
import AppText from '../../../components/text/AppText';
import { buildGroupViews } from '../../../domain/groups/groupViews';
import { previewStartPlan } from '../../../domain/groups/startPlan';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getGroupName, getTeeName } from '../../core/labels';
import { selectCompetitionData } from '../../core/selectors';
import { useMenus } from '../../core/useMenus';
import { createStartMenus } from './createStartMenus';
import ShiftDialog from './ShiftDialog';
import StartRow from './StartRow';

const describeOverrides = (t, { isStartTimeOverridden, isTeeOverridden }) => {
  if (isStartTimeOverridden && isTeeOverridden) {
    return t('startTimes.bothByHand');
  }
  if (isStartTimeOverridden) {
    return t('startTimes.timeByHand');
  }
  return isTeeOverridden ? t('startTimes.teeByHand') : null;
};

/** A row for each group, with the start that saving the surrounding form would give it. */
const StartList = ({ onReplace }) => {
  const { t, uses24HourClock } = useLocale();
  const { getValues } = useFormContext();
  const data = useSelector(selectCompetitionData);
  const preview = previewStartPlan(data, useWatch());
  const [firstShiftedGroup, setFirstShiftedGroup] = useState(null);
  const { applyChanges, showTeeMenu, showRowMenu } = useMenus(
    useCallback(
      context =>
        createStartMenus({ ...context, getValues, onReplace, onShift: setFirstShiftedGroup }),
      [getValues, onReplace],
    ),
  );
  const groups = buildGroupViews({ ...data, ...preview });
  const hint = uses24HourClock ? t('startTimes.hint') : t('startTimes.twelveHourHint');

  return (
    <View style={styles.list}>
      <AppText variant="detail" color="secondaryText">
        {groups.length === 0 ? t('startTimes.noGroups') : hint}
      </AppText>
      <FormRows style={styles.list}>
        {groups.map((group, index) => (
          <StartRow
            key={group.id}
            index={index}

            groupName={getGroupName(t, group)}
            teeName={getTeeName(t, group)}
            startTime={group.startTime}
            firstTeeTime={preview.competition.firstTeeTime}
            overrideText={describeOverrides(t, group)}
            isTeeOverridden={group.isTeeOverridden}
            isStartTimeOverridden={group.isStartTimeOverridden}
            isLast={index === groups.length - 1}
            onPressTee={showTeeMenu}
            onPressMenu={showRowMenu}
          />
        ))}
      </FormRows>
      {firstShiftedGroup && (
        <ShiftDialog
          preview={preview}
          firstGroup={firstShiftedGroup}
          onShift={applyChanges}
          onDismiss={() => setFirstShiftedGroup(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});

export default StartList;
