import { View } from 'react-native';

/** The test counterpart of src/services/deviceServices.js. Each function is a jest.fn. */
export const createFakeServices = (
  connection,
  { systemLanguageTag = 'en', settings = null } = {},
) => {
  let clipboardText = '';
  let storedSettings = settings;
  return {
    clipboard: {
      readText: jest.fn(async () => clipboardText),
      writeText: jest.fn(text => {
        clipboardText = text;
      }),
    },
    createPdf: jest.fn(async () => 'JVBERi0='),
    dateTimePicker: {
      openDialog: jest.fn(async () => null),
      Spinner: props => <View testID="spinner" {...props} />,
    },
    getSystemLanguageTag: jest.fn(() => systemLanguageTag),
    openDatabase: jest.fn(async () => connection),
    openUrl: jest.fn(async () => true),
    settingsStorage: {
      readSettings: jest.fn(async () => storedSettings),
      writeSettings: jest.fn(async nextSettings => {
        storedSettings = nextSettings;
      }),
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  };
};
