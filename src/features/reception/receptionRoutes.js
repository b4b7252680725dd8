import ReceptionScreen from './screens/ReceptionScreen';

export default { Reception: ReceptionScreen };
