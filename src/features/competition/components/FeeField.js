import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../../components/controls/Button';
import AmountField from '../../../components/form/AmountField';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { radius, size } from '../../../theme/tokens';
import { CURRENCIES } from '../../../utils/currencies';

/** The fee, with the currency beside it. `storedCurrency` is that of any amounts already stored. */
const FeeField = ({ storedCurrency }) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const { trigger } = useFormContext();
  const { errors } = useFormState();
  const { field } = useController({ name: 'currency' });
  const isChanged = storedCurrency !== undefined && field.value !== storedCurrency;

  const handleChange = currency => {
    field.onChange(currency);
    // An amount that was refused may be valid in the new currency.
    trigger(Object.keys(errors));
  };

  const handlePress = () =>
    showMenu({
      title: t('currency.title'),
      items: CURRENCIES.map(currency => ({
        label: t(`currency.names.${currency}`),
        detail: currency,
        isSelected: currency === field.value,
        onPress: () => handleChange(currency),
      })),
    });

  return (
    <AmountField
      name="feeAmount"
      label={t('competition.fee')}
      currency={field.value}
      hint={isChanged && t('currency.notConverted')}
      accessory={
        <Button
          label={field.value}
          aria-label={t('currency.title')}
          aria-valuetext={t(`currency.names.${field.value}`)}
          icon="chevron-down"
          variant="secondary"
          isCompact
          onPress={handlePress}
          style={styles.button}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row-reverse', minHeight: size.input, borderRadius: radius.md },
});

export default FeeField;
