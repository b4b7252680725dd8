import { ACCOUNTS_REPORT } from '../accounts/accountsReport';
import { CAR_LIST } from '../car/buildCarSheet';
import { useMenus } from '../core/useMenus';
import { PAIRING_SHEET } from '../group/sheets/buildPairingSheet';
import { PLAYER_LIST } from '../group/sheets/buildPlayerList';
import { PRIZE_LIST } from '../prize/buildPrizeList';
import { RECEPTION_LIST } from '../reception/buildReceptionSheet';
import { RUN_SHEET } from '../runSheet/buildRunSheet';
import { getSheetMenuItem } from '../sheet/exportSheet';

const SHEET_TYPES = [
  PAIRING_SHEET,
  PLAYER_LIST,
  CAR_LIST,
  RECEPTION_LIST,
  RUN_SHEET,
  PRIZE_LIST,
  ACCOUNTS_REPORT,
];

const createPrintMenu =
  ({ store, locale: { t }, showMenu }) =>
  () =>
    showMenu({
      title: t('hub.print'),
      items: SHEET_TYPES.map(sheetType => getSheetMenuItem(sheetType, t, store)),
    });

/** Returns the function that opens the menu of every sheet. */
export const usePrintMenu = () => useMenus(createPrintMenu);
