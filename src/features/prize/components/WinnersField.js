import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import PickerField from '../../../components/form/PickerField';
import { parseInteger } from '../../../domain/fields/fieldValues';
import { useLocale } from '../../../i18n/locale';
import { selectParticipants } from '../../core/selectors';
import { summarizePeople } from '../prizeTexts';
import { useAwardStatus } from '../useAwardStatus';
import WinnerPanel from './WinnerPanel';

/** The field `winnerIds` of the prize form. */
const WinnersField = () => {
  const locale = useLocale();
  const label = locale.t('prize.winner');
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'winnerIds' });
  const participants = useSelector(selectParticipants);
  const getAwardStatus = useAwardStatus();
  const [isOpen, setIsOpen] = useState(false);
  const winners = participants.filter(({ id }) => field.value.includes(id));

  const handleChoose = winnerIds => {
    field.onChange(winnerIds);
    setValue('status', getAwardStatus(getValues('status'), winnerIds), { shouldDirty: true });
  };

  return (
    <>
      <PickerField
        name="winnerIds"
        icon="trophy-outline"
        label={label}
        valueText={winners.length > 0 ? summarizePeople(locale, winners) : undefined}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange([])}
      />
      {isOpen && (
        <WinnerPanel
          title={label}
          quantity={parseInteger(String(getValues('quantity'))) || 1}
          winnerIds={field.value}
          onChoose={handleChoose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default WinnersField;
