import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import { useLocale } from '../../../i18n/locale';
import { quickAddPrize } from '../prizeThunks';

const QUICK_PRIZE_KEYS = ['winner', 'runnerUp', 'booby'];

const QuickAddBar = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const addPrize = key =>
    dispatch(quickAddPrize({ values: { rankLabel: t(`prize.ranks.${key}`) } }));

  return (
    <PillBar>
      {QUICK_PRIZE_KEYS.map(key => {
        const name = t(`prize.shortRanks.${key}`);
        return (
          <Pill
            key={key}
            label={`+ ${name}`}
            aria-label={t('prize.quickAdd', { name })}
            onPress={() => addPrize(key)}
          />
        );
      })}
      <Pill label={t('prize.more')} onPress={() => navigation.navigate('StandardPrizes')} />
    </PillBar>
  );
};

export default QuickAddBar;
