import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import IconText from '../../../components/text/IconText';
import { listPaymentItems } from '../selectionActions';

/** For people who have all declined, the fee to set is their cancellation fee. */
const PaymentButtons = ({ context }) => {
  const isEmpty = context.ids.length === 0;
  const [ownFeeItem, paymentItem, cancellationFeeItem] = listPaymentItems(context);
  const feeItem = !isEmpty && cancellationFeeItem ? cancellationFeeItem : ownFeeItem;

  return (
    <>
      {paymentItem.detail && <IconText icon="information-outline" text={paymentItem.detail} />}
      <ButtonRow>
        <Button
          label={feeItem.label}
          variant="secondary"
          isCompact
          isDisabled={isEmpty}
          onPress={feeItem.onPress}
        />
        <Button
          label={paymentItem.label}
          isCompact
          isDisabled={isEmpty || paymentItem.isDisabled}
          onPress={paymentItem.onPress}
        />
      </ButtonRow>
    </>
  );
};

export default PaymentButtons;
