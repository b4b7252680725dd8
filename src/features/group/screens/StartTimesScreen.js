import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { planStartsChange } from '../../../domain/competition/scheduleChange';
import { startPlanSchema, toStartPlan } from '../../../domain/groups/startPlan';
import { SIDES } from '../../../domain/records/group';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useDependentsQuestion } from '../../competition/useDependentsQuestion';
import StartFormatFields from '../../core/components/StartFormatFields';
import { selectCompetitionData, selectGroups } from '../../core/selectors';
import { saveStartPlan } from '../groupThunks';
import FirstTeeTimeField from '../startTimes/FirstTeeTimeField';
import StartList from '../startTimes/StartList';

const SIDE_OPTIONS = SIDES.map(side => ({ value: side, label: side }));

const StartTimesForm = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const { saveChange, dependentsPanel } = useDependentsQuestion();
  const data = useSelector(selectCompetitionData);
  const form = useRecordForm(startPlanSchema, toStartPlan(data));
  const startFormat = useWatch({ control: form.control, name: 'startFormat' });

  const replaceStarts = useCallback(
    ({ firstTeeTime, overrides }) => {
      const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
      form.setValue('firstTeeTime', firstTeeTime, options);
      form.setValue('overrides', overrides, options);
    },
    [form],
  );

  return (
    <FormScreen
      title={t('startTimes.title')}
      form={form}
      onSave={values =>
        saveChange(planStartsChange(data, values), dependentKeys =>
          dispatch(saveStartPlan({ values, dependentKeys })),
        )
      }
    >
      <StartFormatFields />
      {startFormat === 'one_tee' && (
        <SegmentedField name="oneTeeSide" label={t('group.side')} options={SIDE_OPTIONS} />
      )}
      <View style={[styles.settings, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.column}>
          <FirstTeeTimeField />
        </View>
        <View style={!isLargeText && styles.column}>
          <TextField name="teeIntervalMin" label={t('competition.teeInterval')} type="integer" />
        </View>
      </View>
      <StartList onReplace={replaceStarts} />
      {dependentsPanel}
    </FormScreen>
  );
};

/** The form has an override at each group's index, so it restarts if Undo adds or removes a group. */
const StartTimesScreen = () => {
  const groupIds = useSelector(selectGroups).map(group => group.id);
  return <StartTimesForm key={groupIds.join()} />;
};

const styles = StyleSheet.create({
  settings: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default StartTimesScreen;
