import PrizeFormScreen from './screens/PrizeFormScreen';
import PrizesScreen from './screens/PrizesScreen';

export default { Prizes: PrizesScreen, PrizeForm: PrizeFormScreen };
