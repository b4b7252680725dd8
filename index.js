import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/services/deviceServices';

const DeviceApp = () => <App services={deviceServices} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
