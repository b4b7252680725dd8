import accounts from './translations/accounts.json';
import backup from './translations/backup.json';
import board from './translations/board.json';
import car from './translations/car.json';
import common from './translations/common.json';
import competition from './translations/competition.json';
import currency from './translations/currency.json';
import customField from './translations/customField.json';
import group from './translations/group.json';
import hub from './translations/hub.json';
import message from './translations/message.json';
import pairing from './translations/pairing.json';
import participant from './translations/participant.json';
import prize from './translations/prize.json';
import reception from './translations/reception.json';
import replacement from './translations/replacement.json';
import roster from './translations/roster.json';
import runSheet from './translations/runSheet.json';
import settings from './translations/settings.json';
import sheet from './translations/sheet.json';
import task from './translations/task.json';
import warning from './translations/warning.json';

/** Each file holds one area of the app in every language: `{ en, ja, zh }`. */
export const TRANSLATION_FILES = [
  accounts,
  backup,
  board,
  car,
  common,
  competition,
  currency,
  customField,
  group,
  hub,
  message,
  pairing,
  participant,
  prize,
  reception,
  replacement,
  roster,
  runSheet,
  settings,
  sheet,
  task,
  warning,
];
