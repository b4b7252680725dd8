import { View } from 'react-native';
import { recordLoggedError } from './loggedErrors';

/**
 * The test counterpart of src/services/deviceServices.js. Each function is a jest.fn. `files` maps
 * URLs to their text, and `initialUrl` is the file that started the app.
 */
export const createFakeServices = (
  connection,
  {
    systemLanguageTag = 'en',
    regionalFormats = { region: 'GB', uses24HourClock: true },
    settings = null,
    iconVariant = 'default',
    files = {},
    initialUrl = null,
  } = {},
) => {
  let clipboardText = '';
  let storedSettings = settings;
  let currentIconVariant = iconVariant;
  return {
    appIcon: {
      getVariant: jest.fn(async () => currentIconVariant),
      setVariant: jest.fn(async variant => {
        currentIconVariant = variant;
      }),
    },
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
    getRegionalFormats: jest.fn(() => regionalFormats),
    getSystemLanguageTag: jest.fn(() => systemLanguageTag),
    logError: jest.fn(recordLoggedError),
    openDatabase: jest.fn(async () => connection),
    openUrl: jest.fn(async () => true),
    readLocalFile: jest.fn(async (url, maxByteCount) => {
      if (!(url in files)) {
        throw new Error(`No file at ${url}`);
      }
      const byteCount = Buffer.byteLength(files[url]);
      return { byteCount, text: byteCount <= maxByteCount ? files[url] : null };
    }),
    settingsStorage: {
      readSettings: jest.fn(async () => storedSettings),
      writeSettings: jest.fn(async nextSettings => {
        storedSettings = nextSettings;
      }),
    },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    subscribeToOpenedFiles: jest.fn(onOpen => {
      if (initialUrl !== null) {
        onOpen(initialUrl);
      }
      return () => {};
    }),
  };
};
