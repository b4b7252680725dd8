import { ACCOUNTS_REPORT } from '../accounts/accountsReport';
import { CAR_LIST } from '../car/buildCarSheet';
import { PAIRING_SHEET } from '../group/sheets/buildPairingSheet';
import { PLAYER_LIST } from '../group/sheets/buildPlayerList';
import { PRIZE_LIST } from '../prize/buildPrizeList';
import { RECEPTION_LIST } from '../reception/buildReceptionSheet';
import { RUN_SHEET } from '../runSheet/buildRunSheet';

/** Every sheet, in the order of the Print menu. */
export const SHEET_TYPES = [
  PAIRING_SHEET,
  PLAYER_LIST,
  CAR_LIST,
  RECEPTION_LIST,
  RUN_SHEET,
  PRIZE_LIST,
  ACCOUNTS_REPORT,
];
