import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import DividedCard from '../../../components/list/DividedCard';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import StandardPrizeChoice from '../components/StandardPrizeChoice';
import { addStandardPrizes } from '../prizeThunks';
import { useStandardPrizes } from '../useStandardPrizes';

const StandardPrizesScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { choices, valuesList, hasUsualSet, playerCount } = useStandardPrizes();

  const handleAdd = () => {
    if (dispatch(addStandardPrizes({ valuesList })).isSaved) {
      navigation.replace('PrizeItems');
    }
  };

  return (
    <Screen title={t('prize.moreTitle')} variant="form">
      <ScrollArea>
        {hasUsualSet && playerCount > 1 && (
          <AppText variant="detail" color="secondaryText">
            {t('prize.usualSet', { playerCount })}
          </AppText>
        )}
        <DividedCard>
          {choices.map(choice => (
            <StandardPrizeChoice key={choice.key} choice={choice} />
          ))}
        </DividedCard>
      </ScrollArea>
      <Footer>
        <Button
          label={t('prize.addCount', { count: valuesList.length })}
          isDisabled={valuesList.length === 0}
          onPress={handleAdd}
        />
      </Footer>
    </Screen>
  );
};

export default StandardPrizesScreen;
