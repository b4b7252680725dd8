import { useDispatch } from 'react-redux';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { quickAddPrize } from '../prizeThunks';

const QUICK_PRIZE_KEYS = ['winner', 'runnerUp', 'booby'];
const OTHER_PRIZE_KEYS = [
  'third',
  'bestGross',
  'closestToPin',
  'longestDrive',
  'luckyPlace',
  'last',
  'biggestSwing',
  'mostConsistent',
  'matchingNines',
  'date',
  'participation',
  'holeInOne',
];

const QuickAddBar = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();

  const addPrize = key =>
    dispatch(quickAddPrize({ values: { rankLabel: t(`prize.ranks.${key}`) } }));

  const handleMore = () =>
    showMenu({
      title: t('prize.moreTitle'),
      items: OTHER_PRIZE_KEYS.map(key => ({
        label: t(`prize.ranks.${key}`),
        detail: t(`prize.meanings.${key}`),
        onPress: () => addPrize(key),
      })),
    });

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
      <Pill label={t('prize.more')} onPress={handleMore} />
    </PillBar>
  );
};

export default QuickAddBar;
