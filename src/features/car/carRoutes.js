import CarFormScreen from './screens/CarFormScreen';
import CarsScreen from './screens/CarsScreen';

export default { Cars: CarsScreen, CarForm: CarFormScreen };
