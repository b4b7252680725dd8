import { decode, encode, toUint8Array } from 'js-base64';
import { createTabIcon } from './createTabIcon';
import { showDocument, showDownload, showText } from './deviceDialog';
import { readDroppedFile, subscribeToDroppedFiles } from './droppedFiles';
import { openBrowserDatabase } from './openBrowserDatabase';
import Spinner from './Spinner';

const shareFile = async ({ baseName, extension, mimeType, base64 }) => {
  const fileName = `${baseName}.${extension}`;
  if (extension === 'pdf') {
    showDocument(fileName, decode(base64));
  } else {
    showDownload(fileName, new Blob([toUint8Array(base64)], { type: mimeType }));
  }
};

/** The browser's counterpart of src/services/deviceServices.js. */
export const createBrowserServices = ({ storagePrefix, languageTag, fillNewDatabase }) => ({
  appIcon: createTabIcon(`${storagePrefix}:icon`),
  clipboard: {
    readText: () => navigator.clipboard.readText(),
    writeText: text => navigator.clipboard.writeText(text),
  },
  // A page cannot write a PDF, so the HTML passes through to shareFile, which can print it.
  createPdf: async html => encode(html),
  dateTimePicker: { Spinner },
  getRegionalFormats: () => ({
    region: new Intl.Locale(navigator.language).region,
    uses24HourClock: new URLSearchParams(window.location.search).get('clock') !== '12',
  }),
  getSystemLanguageTag: () => languageTag,
  logError: report => console.error(JSON.stringify(report)),
  openDatabase: () => openBrowserDatabase(`${storagePrefix}:database`, fillNewDatabase),
  openUrl: async url => {
    showText(url.startsWith('tel:') ? 'Dialer' : 'Mail app', decodeURIComponent(url));
    return true;
  },
  readLocalFile: readDroppedFile,
  settingsStorage: {
    readSettings: async () => JSON.parse(localStorage.getItem(`${storagePrefix}:settings`)),
    writeSettings: async settings =>
      localStorage.setItem(`${storagePrefix}:settings`, JSON.stringify(settings)),
  },
  sharing: { shareText: async ({ text }) => showText('Share sheet', text), shareFile },
  subscribeToOpenedFiles: subscribeToDroppedFiles,
});
