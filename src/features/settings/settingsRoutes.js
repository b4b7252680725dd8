import SettingsScreen from './screens/SettingsScreen';

export default { Settings: SettingsScreen };
