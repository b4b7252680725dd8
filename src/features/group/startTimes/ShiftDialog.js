import { FormProvider, useWatch } from 'react-hook-form';
import { object } from 'yup';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import CheckboxField from '../../../components/form/CheckboxField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import Dialog from '../../../components/overlay/Dialog';
import {
  createBooleanField,
  createIntegerField,
  REQUIRED,
} from '../../../domain/fields/fieldSchemas';
import { listLaterGroups, shiftStarts } from '../../../domain/groups/startEdits';
import { useLocale } from '../../../i18n/locale';
import { getTeeName } from '../../core/labels';

const MAX_SHIFT_MIN = 720;

const shiftSchema = object({
  minuteCount: createIntegerField(1, MAX_SHIFT_MIN).required(REQUIRED),
  isOneTee: createBooleanField(),
});

/** Asks how far to move `firstGroup` and the later groups. `onShift` gets a result of shiftStarts. */
const ShiftDialog = ({ preview, firstGroup, onShift, onDismiss }) => {
  const { t, formatTime } = useLocale();
  const form = useRecordForm(shiftSchema);
  const listShiftedGroups = isOneTee => listLaterGroups(preview.groups, firstGroup, isOneTee);
  const groupCount = listShiftedGroups(
    useWatch({ control: form.control, name: 'isOneTee' }),
  ).length;
  const hasOtherTees = listShiftedGroups(true).length < listShiftedGroups(false).length;

  const submitShift = sign =>
    form.handleSubmit(({ minuteCount, isOneTee }) => {
      const result = shiftStarts(preview, listShiftedGroups(isOneTee), sign * minuteCount);
      if (result === null) {
        form.setError('minuteCount', { message: { code: 'outsideDay' } });
        return;
      }
      onShift(result);
      onDismiss();
    })();

  return (
    <Dialog
      title={t('startTimes.shift')}
      message={t('startTimes.shiftMessage', {
        count: groupCount,
        time: formatTime(firstGroup.startTime),
      })}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <TextField
          name="minuteCount"
          label={t('startTimes.minutes')}
          type="integer"
          autoFocus
          isLast
        />
        {hasOtherTees && (
          <CheckboxField
            name="isOneTee"
            label={t('startTimes.onlyTee', {
              tee: getTeeName(t, { ...firstGroup, holeLabel: firstGroup.hole }),
            })}
          />
        )}
      </FormProvider>
      <ButtonRow>
        <Button
          label={t('startTimes.earlier')}
          variant="secondary"
          onPress={() => submitShift(-1)}
        />
        <Button label={t('startTimes.later')} onPress={() => submitShift(1)} />
      </ButtonRow>
      <Button label={t('common.cancel')} variant="text" isCompact onPress={onDismiss} />
    </Dialog>
  );
};

export default ShiftDialog;
