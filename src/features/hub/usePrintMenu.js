import { useMenus } from '../core/useMenus';
import { getSheetMenuItem } from '../sheet/exportSheet';
import { SHEET_TYPES } from './sheetTypes';

const createPrintMenu =
  ({ store, locale: { t }, showMenu }) =>
  () =>
    showMenu({
      title: t('hub.print'),
      items: SHEET_TYPES.map(sheetType => getSheetMenuItem(sheetType, t, store)),
    });

/** Returns the function that opens the menu of every sheet. */
export const usePrintMenu = () => useMenus(createPrintMenu);
