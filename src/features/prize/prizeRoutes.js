import PrizeFormScreen from './screens/PrizeFormScreen';
import PrizeItemsScreen from './screens/PrizeItemsScreen';
import PrizesScreen from './screens/PrizesScreen';
import StandardPrizesScreen from './screens/StandardPrizesScreen';

export default {
  Prizes: PrizesScreen,
  PrizeForm: PrizeFormScreen,
  PrizeItems: PrizeItemsScreen,
  StandardPrizes: StandardPrizesScreen,
};
