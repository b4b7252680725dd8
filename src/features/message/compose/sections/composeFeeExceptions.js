import { compact } from 'es-toolkit/array';
import { isPartPaid, owesMoney } from '../../../../domain/accounts/fees';
import { isAttending } from '../../../../domain/participants/attendance';
import { joinLines } from '../../../../utils/plainText';

/**
 * Says why a recipient may owe something other than the standard fee. Everyone gets the same text,
 * so it has neither a name nor one person's amount.
 */
export const composeFeeExceptions = ({ t }, { participants, feeStatusesById }) => {
  const getStatus = ({ id }) => feeStatusesById.get(id);
  const debtors = participants.filter(participant => owesMoney(getStatus(participant)));
  return compact([
    joinLines(
      debtors.some(debtor => isAttending(debtor) && debtor.feeAmount !== null) &&
        t('accounts.reminder.ownFee'),
      !debtors.every(isAttending) && t('accounts.reminder.cancellationFee'),
      debtors.map(getStatus).some(isPartPaid) && t('accounts.reminder.partPaid'),
    ),
  ]);
};
