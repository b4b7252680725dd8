import HubScreen from './screens/HubScreen';

export default { Hub: HubScreen };
