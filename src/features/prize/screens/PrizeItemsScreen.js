import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import FormRows from '../../../components/form/FormRows';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import AppText from '../../../components/text/AppText';
import { prizeItemsSchema } from '../../../domain/records/prize';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectPrizes } from '../../core/selectors';
import PrizeItemFields from '../components/PrizeItemFields';
import { saveItemsAndCosts } from '../prizeThunks';

const PrizeItemsScreen = () => {
  const { t, currency } = useLocale();
  const dispatch = useDispatch();
  const storedPrizes = useSelector(selectPrizes);
  const [prizes] = useState(storedPrizes);
  const form = useRecordForm(prizeItemsSchema, {
    items: prizes.map(prize => pick(prize, ['id', 'itemName', 'costAmount'])),
  });

  // Undo can delete the prizes that were added just before this screen opened.
  const isStored = ({ id }) => storedPrizes.some(prize => prize.id === id);
  const shownPrizes = prizes.filter(isStored);
  const firstEmptyPrize = prizes.find(prize => prize.itemName === null);

  const handleSave = ({ items }) =>
    dispatch(saveItemsAndCosts({ values: { items: items.filter(isStored) } }));

  return (
    <FormScreen title={t('prize.itemsTitle')} form={form} onSave={handleSave}>
      <AppText variant="detail" color="secondaryText">
        {shownPrizes.length > 0
          ? t('prize.itemsHint', { unit: t(`currency.units.${currency}`) })
          : t('prize.emptyTitle')}
      </AppText>
      <FormRows
        autoFocusIndex={firstEmptyPrize && prizes.indexOf(firstEmptyPrize)}
        style={styles.rows}
      >
        {shownPrizes.map(prize => (
          <PrizeItemFields
            key={prize.id}
            name={`items.${prizes.indexOf(prize)}`}
            prize={prize}
            autoFocus={prize === firstEmptyPrize}
            isLast={prize === shownPrizes.at(-1)}
          />
        ))}
      </FormRows>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
});

export default PrizeItemsScreen;
