import { appIcon } from './appIcon';
import { clipboard } from './clipboard';
import { createPdf } from './createPdf';
import { dateTimePicker } from './dateTimePicker';
import { getRegionalFormats } from './getRegionalFormats';
import { getSystemLanguageTag } from './getSystemLanguageTag';
import { logError } from './logError';
import { openDatabase } from './openDatabase';
import { openUrl } from './openUrl';
import { readLocalFile } from './readLocalFile';
import { settingsStorage } from './settingsStorage';
import { sharing } from './sharing';
import { subscribeToOpenedFiles } from './subscribeToOpenedFiles';

export const deviceServices = {
  appIcon,
  clipboard,
  createPdf,
  dateTimePicker,
  getRegionalFormats,
  getSystemLanguageTag,
  logError,
  openDatabase,
  openUrl,
  readLocalFile,
  settingsStorage,
  sharing,
  subscribeToOpenedFiles,
};
