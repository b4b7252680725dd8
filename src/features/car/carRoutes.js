import CarFormScreen from './screens/CarFormScreen';
import CarsScreen from './screens/CarsScreen';
import CarStopsScreen from './screens/CarStopsScreen';

export default { Cars: CarsScreen, CarForm: CarFormScreen, CarStops: CarStopsScreen };
