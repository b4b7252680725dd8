import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Touchable from '../../../components/controls/Touchable';
import AmountLine from '../../../components/text/AmountLine';
import AppText from '../../../components/text/AppText';
import { isExempt, isFullyPaid, isPartPaid } from '../../../domain/accounts/fees';
import { joinsOnePart, playsGolf } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { size, spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { describePaymentDifference } from '../../accounts/paymentLabels';
import { usePaymentMenus } from '../../accounts/usePaymentMenus';
import CallButton from '../../core/components/CallButton';
import { getGroupName, getParticipationLabel, getTeeName, joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';
import { selectCompetition } from '../../core/selectors';
import { collectFee, setArrival } from '../receptionThunks';
import { useReceptionMenus } from '../useReceptionMenus';
import CheckButton from './CheckButton';

const ReceptionRow = ({ row: { id, player, group, feeStatus }, showsCallButton }) => {
  const locale = useLocale();
  const { t, formatAmount, formatTime } = locale;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showAttendeeMenu } = useReceptionMenus();
  const { showPaymentMenu } = usePaymentMenus();
  const isLargeText = useIsLargeText();
  const namesakeDetail = useNamesakeDetail(id);
  const hasOneTee = useSelector(state => selectCompetition(state).startFormat === 'one_tee');
  const { name, phone, hasArrived } = player;
  const { feeAmount, paidAmount, owedAmount } = feeStatus;

  const start = joinDetails(
    group && getGroupName(t, group),
    group && formatTime(group.startTime),
    group && !hasOneTee && getTeeName(t, group),
    !group && playsGolf(player) && t('reception.noGroup'),
    joinsOnePart(player) && getParticipationLabel(t, player.participation),
  );
  const fee = feeAmount === null && paidAmount === 0 ? '' : formatAmount(feeAmount ?? paidAmount);
  // After deposits every row is part paid, so that text is short enough to share the second line.
  const difference = isPartPaid(feeStatus)
    ? t('reception.remainingAmount', { amount: formatAmount(owedAmount) })
    : describePaymentDifference(feeStatus, locale);

  const handlePaid = () => {
    if (paidAmount > 0) {
      showPaymentMenu(feeStatus);
    } else if (owedAmount > 0) {
      dispatch(collectFee({ participantId: id }));
    } else {
      navigation.navigate('PaymentForm', { id });
    }
  };

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        label={name}
        accessibilityHint={joinDetails(namesakeDetail, start, fee, difference)}
        onPress={() => showAttendeeMenu(feeStatus)}
        style={[styles.details, !isLargeText && styles.fill]}
      >
        <View style={styles.row}>
          <AmountLine label={name} amount={showsCallButton ? null : fee} />
        </View>
        <View style={styles.secondLine}>
          <AppText variant="detail" color="secondaryText">
            {joinDetails(namesakeDetail, start, showsCallButton && difference === '' && fee)}
          </AppText>
          {difference !== '' && (
            <AppText variant="labelStrong" color="warning">
              {difference}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={[styles.row, isLargeText && styles.wrappedControls]}>
        {showsCallButton && <CallButton name={name} phone={phone} />}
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
          isPartial={isPartPaid(feeStatus)}
          isDisabled={isExempt(feeStatus)}
          onPress={handlePaid}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: {
    justifyContent: 'center',
    minHeight: size.row,
    paddingLeft: spacing.sm,
    padding: spacing.xxs,
  },
  fill: { flex: 1 },
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  wrappedControls: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});

export default memo(ReceptionRow);
