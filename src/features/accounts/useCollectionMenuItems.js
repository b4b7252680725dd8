import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { owesMoney } from '../../domain/accounts/fees';
import { hasDeclined } from '../../domain/participants/attendance';
import { useLocale } from '../../i18n/locale';
import { selectParticipants } from '../core/selectors';
import { selectFeeStatuses } from './accountsSelectors';
import { usePaymentMenus } from './usePaymentMenus';

/** Returns the header menu's items for collecting money, which Check-in and Accounts share. */
export const useCollectionMenuItems = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { showDeclinedPeopleMenu } = usePaymentMenus();
  const hasDebtors = useSelector(state => selectFeeStatuses(state).some(owesMoney));
  const hasDeclinedPeople = useSelector(state => selectParticipants(state).some(hasDeclined));

  return [
    {
      icon: 'cash-multiple',
      label: t('accounts.collectFromSeveral'),
      onPress: () =>
        navigation.navigate('ParticipantSelection', { filter: 'attending', isForPayments: true }),
    },
    hasDebtors && {
      icon: 'email-alert-outline',
      label: t('message.types.payment_reminder.name'),
      onPress: () => navigation.navigate('Message', { messageType: 'payment_reminder' }),
    },
    hasDeclinedPeople && {
      icon: 'cash-clock',
      label: t('accounts.amountForms.cancellationFee.action'),
      onPress: showDeclinedPeopleMenu,
    },
  ];
};
