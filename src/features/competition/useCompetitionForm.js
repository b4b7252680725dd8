import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { useRecordForm } from '../../components/form/useRecordForm';
import { isAmountField } from '../../domain/fields/amountField';
import { listFields } from '../../domain/records/tables';
import { toAmountInputText } from '../../utils/currencies';

/**
 * useRecordForm for a form that can change the currency. Its amounts start as text, so they read
 * the same in the new currency.
 */
export const useCompetitionForm = (schema, competition) => {
  const amounts = pick(competition, listFields('competitions', isAmountField));
  return useRecordForm(schema, {
    ...competition,
    ...mapValues(amounts, amount =>
      amount === null ? null : toAmountInputText(amount, competition.currency),
    ),
  });
};
