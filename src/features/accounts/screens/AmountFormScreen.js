import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { useStore } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import AppText from '../../../components/text/AppText';
import { amountPerPersonSchema } from '../../../domain/records/payment';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { selectParticipantsById } from '../../core/selectors';
import { selectFeeStatus } from '../accountsSelectors';
import { recordPayments, setCancellationFees, setOwnFees } from '../accountsThunks';

/** For each kind of amount: its write, and a participant's present value. */
const KINDS = {
  payment: { save: recordPayments, selectAmount: () => null },
  fee: {
    save: setOwnFees,
    selectAmount: (state, id) => selectParticipantsById(state).get(id).feeAmount,
  },
  cancellationFee: {
    save: setCancellationFees,
    selectAmount: (state, id) => selectFeeStatus(state, id).cancellationFeeAmount || null,
  },
};

const describeSelection = (state, ids, { t, formatAmount }) => {
  const statuses = ids.map(id => selectFeeStatus(state, id));
  const paidAmount = sumBy(statuses, status => status.paidAmount);
  return joinDetails(
    ids.length === 1 ? statuses[0].name : t('participant.selectedCount', { total: ids.length }),
    paidAmount > 0 && t('accounts.facts.received', { amount: formatAmount(paidAmount) }),
  );
};

/**
 * Gives each of the participants `ids` one amount. The other route parameters are `kind`, a key of
 * KINDS, and `closedScreenCount`, the number of screens that saving closes.
 */
const AmountFormScreen = ({ navigation, route }) => {
  const { kind, ids, closedScreenCount = 1 } = route.params;
  const { save, selectAmount } = KINDS[kind];
  const locale = useLocale();
  const { t } = locale;
  const store = useStore();
  // Read once, so that it stays valid if an Undo deletes one of the participants.
  const [state] = useState(store.getState);
  const amounts = uniq(ids.map(id => selectAmount(state, id)));
  const form = useRecordForm(amountPerPersonSchema, {
    amount: amounts.length === 1 ? amounts[0] : null,
  });

  return (
    <FormScreen
      title={t(`accounts.amountForms.${kind}.title`)}
      form={form}
      onSave={values => store.dispatch(save({ ids, values }))}
      onSaved={() => navigation.pop(closedScreenCount)}
    >
      <AppText variant="bodyStrong">{describeSelection(state, ids, locale)}</AppText>
      <AmountField
        name="amount"
        label={ids.length === 1 ? t('accounts.amount') : t('accounts.amountPerPerson')}
        hint={t(`accounts.amountForms.${kind}.hint`)}
        isLast
        autoFocus
      />
    </FormScreen>
  );
};

export default AmountFormScreen;
