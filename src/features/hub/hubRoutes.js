import { withFocusedStore } from '../core/withFocusedStore';
import HubScreen from './screens/HubScreen';

export default { Hub: withFocusedStore(HubScreen) };
