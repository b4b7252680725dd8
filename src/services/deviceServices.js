import { clipboard } from './clipboard';
import { createPdf } from './createPdf';
import { dateTimePicker } from './dateTimePicker';
import { getSystemLanguageTag } from './getSystemLanguageTag';
import { openDatabase } from './openDatabase';
import { openUrl } from './openUrl';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';

export const deviceServices = {
  clipboard,
  createPdf,
  dateTimePicker,
  getSystemLanguageTag,
  openDatabase,
  openUrl,
  settingsStorage,
  shareSheet,
};
