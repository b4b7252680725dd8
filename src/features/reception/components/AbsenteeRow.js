import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/controls/Button';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import PayerRow from '../../accounts/components/PayerRow';
import { useReceptionMenus } from '../useReceptionMenus';

/** Someone who does not attend. With `offersWalkIn`, one tap checks them in. */
const AbsenteeRow = ({ feeStatus, offersWalkIn }) => {
  const { t } = useLocale();
  const { checkInWalkIn, showAbsenteeMenu } = useReceptionMenus();
  const label = t('reception.addListedWalkIn');

  return (
    <>
      <PayerRow feeStatus={feeStatus} amountField="paidAmount" onPress={showAbsenteeMenu} />
      {offersWalkIn && (
        <Button
          icon="account-plus-outline"
          label={label}
          aria-label={`${feeStatus.name}: ${label}`}
          variant="secondary"
          isCompact
          onPress={() => checkInWalkIn({ id: feeStatus.id })}
          style={styles.button}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});

export default memo(AbsenteeRow);
