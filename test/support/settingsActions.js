import { Platform } from 'react-native';
import { pressControls, renderApp } from './renderApp';

/** Starts the app with the `options` of renderApp, and opens Settings. */
export const renderSettings = async options => {
  const app = await renderApp(options);
  await pressControls(/^(Settings|設定|设置)$/);
  return app;
};

/** On Android the app asks for confirmation; on iOS the system does. */
export const pickIcon = label =>
  Platform.OS === 'android' ? pressControls(label, 'Change and close') : pressControls(label);
