import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Touchable from '../../../components/controls/Touchable';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import Icon from '../../../components/display/Icon';
import AmountLine from '../../../components/text/AmountLine';
import { isExempt, isFullyPaid } from '../../../domain/accounts/fees';
import { useLocale } from '../../../i18n/locale';
import { size, spacing } from '../../../theme/tokens';
import { usePaymentMenus } from '../../accounts/usePaymentMenus';
import CallButton from '../../core/components/CallButton';
import { describeGroupStart, getGroupName, joinDetails } from '../../core/labels';
import { describePaymentDifference } from '../describePaymentDifference';
import { collectFee, setArrival } from '../receptionThunks';
import CheckButton from './CheckButton';

const ReceptionRow = ({ row: { id, player, group, feeStatus }, showsCallButton }) => {
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showAttendeeMenu } = usePaymentMenus();
  const { name, phone, hasArrived } = player;
  const { feeAmount, paidAmount, owedAmount } = feeStatus;

  const start = group
    ? joinDetails(getGroupName(t, group), describeGroupStart(t, group))
    : t('reception.noGroup');
  const fee = feeAmount === null && paidAmount === 0 ? '' : formatAmount(feeAmount ?? paidAmount);
  const difference = describePaymentDifference(feeStatus, locale);

  const handleEdit = () => navigation.navigate('PaymentForm', { id });

  const handlePaid = () => {
    if (paidAmount > 0) {
      showAttendeeMenu(feeStatus);
    } else if (owedAmount > 0) {
      dispatch(collectFee({ participantId: id }));
    } else {
      handleEdit();
    }
  };

  return (
    <Card isPadded={false}>
      <View style={styles.heading}>
        <Touchable
          label={name}
          accessibilityHint={joinDetails(start, fee, t('accounts.editPayment'))}
          onPress={handleEdit}
          style={styles.details}
        >
          <AmountLine label={name} detail={start} amount={fee} />
          <Icon name="pencil-outline" size={size.iconSmall} color="secondaryText" />
        </Touchable>
        {showsCallButton && phone && <CallButton name={name} phone={phone} />}
      </View>
      <View style={styles.controls}>
        <CheckButton
          name={name}
          label={t('reception.arrived')}
          isChecked={hasArrived}
          onPress={() => dispatch(setArrival({ id, hasArrived: !hasArrived }))}
        />
        <CheckButton
          name={name}
          label={isExempt(feeStatus) ? t('reception.noFee') : t('reception.paid')}
          isChecked={isFullyPaid(feeStatus)}
          isDisabled={isExempt(feeStatus)}
          onPress={handlePaid}
        />
        {difference && <Badge label={difference} tone="warning" />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});

export default memo(ReceptionRow);
