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
  const { t, formatYen } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();

  /** Takes an item of listFeeStatuses that has a payment. */
  const showAttendeeMenu = ({ id, name, paymentId, paidYen, owedYen, refundYen }) =>
    showMenu({
      title: name,
      items: [
        owedYen > 0 && {
          icon: 'cash-plus',
          label: t('accounts.collectRemainder', { amount: formatYen(owedYen) }),
          onPress: () => dispatch(settleFee({ participantId: id })),
        },
        refundYen > 0 && {
          icon: 'cash-refund',
          label: t('accounts.recordRefund', { amount: formatYen(refundYen) }),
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
          detail: t('accounts.markUnpaidHint', { amount: formatYen(paidYen) }),
          isDestructive: true,
          onPress: () => dispatch(deletePayment({ id: paymentId })),
        },
      ],
    });

  /** Takes an item of listAbsenteePayments. */
  const showAbsenteeMenu = ({ id, payerName, amountYen, isKept }) =>
    showMenu({
      title: payerName,
      items: [
        {
          icon: 'cash-refund',
          label: t('accounts.recordRefund', { amount: formatYen(amountYen) }),
          onPress: () => dispatch(settleAbsenteePayment({ id, values: { refundYen: amountYen } })),
        },
        {
          icon: 'call-split',
          label: t('accounts.refundPart'),
          onPress: () => navigation.navigate('RefundForm', { id }),
        },
        !isKept && {
          icon: 'cash-check',
          label: t('accounts.keep'),
          onPress: () => dispatch(settleAbsenteePayment({ id, values: { refundYen: 0 } })),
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
