import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import {
  deletePayment,
  markPaymentForRefund,
  settleAbsenteePayment,
  settleFee,
} from './accountsThunks';

/** A recorded payment is changed through these menus, so that no single tap can erase it. */
export const usePaymentMenus = () => {
  const { t, formatAmount } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();

  /** Takes an item of listFeeStatuses that has a payment. */
  const showAttendeeMenu = ({ id, name, paymentId, paidAmount, owedAmount, refundAmount }) =>
    showMenu({
      title: name,
      items: [
        owedAmount > 0 && {
          icon: 'cash-plus',
          label: t('accounts.collectRemainder', { amount: formatAmount(owedAmount) }),
          onPress: () => dispatch(settleFee({ participantId: id })),
        },
        refundAmount > 0 && {
          icon: 'cash-refund',
          label: t('accounts.recordRefund', { amount: formatAmount(refundAmount) }),
          onPress: () => dispatch(settleFee({ participantId: id })),
        },
        {
          icon: 'pencil-outline',
          label: t('accounts.editPayment'),
          onPress: () => navigation.navigate('PaymentForm', { id }),
        },
        {
          icon: 'cash-remove',
          label: t('accounts.markUnpaid'),
          detail: t('accounts.markUnpaidHint', { amount: formatAmount(paidAmount) }),
          isDestructive: true,
          onPress: () => dispatch(deletePayment({ id: paymentId })),
        },
      ],
    });

  /** Takes an item of listAbsenteePayments. */
  const showAbsenteeMenu = ({ id, payerName, amount, isKept }) =>
    showMenu({
      title: payerName,
      items: [
        {
          icon: 'cash-refund',
          label: t('accounts.recordRefund', { amount: formatAmount(amount) }),
          onPress: () => dispatch(settleAbsenteePayment({ id, values: { refundAmount: amount } })),
        },
        {
          icon: 'call-split',
          label: t('accounts.refundPart'),
          onPress: () => navigation.navigate('RefundForm', { id }),
        },
        !isKept && {
          icon: 'cash-check',
          label: t('accounts.keep'),
          onPress: () => dispatch(settleAbsenteePayment({ id, values: { refundAmount: 0 } })),
        },
        isKept && {
          icon: 'undo',
          label: t('accounts.markForRefund'),
          onPress: () => dispatch(markPaymentForRefund({ id })),
        },
      ],
    });

  return { showAttendeeMenu, showAbsenteeMenu };
};
