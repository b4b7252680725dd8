import { hasDeclined, isAttending } from '../../domain/participants/attendance';
import { toParticipantOption } from '../core/participantOptions';
import { selectParticipants } from '../core/selectors';
import { useMenus } from '../core/useMenus';
import {
  deletePayment,
  markPaymentForRefund,
  recordPayments,
  settleRefund,
} from './accountsThunks';

export const createPaymentMenus = ({
  store,
  locale: { t, formatAmount },
  navigation,
  showMenu,
}) => {
  const { dispatch, getState } = store;

  const openCancellationFeeForm = participantId =>
    navigation.navigate('AmountForm', { kind: 'cancellationFee', ids: [participantId] });

  /** The items for money above the fee. */
  const listRefundItems = ({ id, paymentId, keptAmount, refundAmount }) => {
    const refundableAmount = refundAmount || keptAmount;
    if (refundableAmount === 0) {
      return [];
    }
    const recordRefund = amount =>
      dispatch(settleRefund({ id: paymentId, values: { refundAmount: amount } }));
    return [
      {
        icon: 'cash-refund',
        label: t('accounts.recordRefund', { amount: formatAmount(refundableAmount) }),
        onPress: () => recordRefund(refundableAmount),
      },
      refundAmount > 0 && {
        icon: 'cash-check',
        label: t('accounts.keep'),
        onPress: () => recordRefund(0),
      },
      keptAmount > 0 && {
        icon: 'undo',
        label: t('accounts.markForRefund'),
        onPress: () => dispatch(markPaymentForRefund({ id: paymentId })),
      },
      {
        icon: 'call-split',
        label: t('accounts.refundPart'),
        onPress: () => navigation.navigate('RefundForm', { id }),
      },
    ];
  };

  const listPaymentItems = status => {
    const { id, paymentId, paidAmount, owedAmount } = status;
    const hasCancellationFee = status.cancellationFeeAmount > 0;
    return [
      owedAmount > 0 && {
        icon: 'cash-plus',
        label: t(paidAmount > 0 ? 'accounts.collectRemainder' : 'accounts.collect', {
          amount: formatAmount(owedAmount),
        }),
        onPress: () => dispatch(recordPayments({ ids: [id], values: { amount: null } })),
      },
      ...listRefundItems(status),
      isAttending(status) && {
        icon: 'pencil-outline',
        label: t('accounts.editPayment'),
        onPress: () => navigation.navigate('PaymentForm', { id }),
      },
      hasDeclined(status) && {
        icon: 'cash-clock',
        label: hasCancellationFee
          ? t('accounts.changeCancellationFee')
          : t('accounts.amountForms.cancellationFee.action'),
        onPress: () => openCancellationFeeForm(id),
      },
      paidAmount > 0 &&
        (isAttending(status) || hasCancellationFee) && {
          icon: 'cash-remove',
          label: t('accounts.markUnpaid'),
          detail: t('accounts.markUnpaidHint', { amount: formatAmount(paidAmount) }),
          isDestructive: true,
          onPress: () => dispatch(deletePayment({ id: paymentId })),
        },
    ];
  };

  const showPaymentMenu = status =>
    showMenu({ title: status.name, items: listPaymentItems(status) });

  const showDeclinedPeopleMenu = () =>
    showMenu({
      title: t('accounts.amountForms.cancellationFee.title'),
      items: selectParticipants(getState())
        .filter(hasDeclined)
        .map(participant => ({
          ...toParticipantOption(getState(), participant),
          onPress: () => openCancellationFeeForm(participant.id),
        })),
    });

  return { listPaymentItems, showPaymentMenu, showDeclinedPeopleMenu };
};

/** A recorded payment is changed through these menus, so that no single tap can erase it. */
export const usePaymentMenus = () => useMenus(createPaymentMenus);
