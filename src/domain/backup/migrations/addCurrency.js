import { mapKeys } from 'es-toolkit/object/mapKeys';
import { upgradeRecords, upgradeSnapshots } from './upgradeRecords';

const NEW_FIELD_NAMES = new Map([
  ['feeYen', 'feeAmount'],
  ['broughtForwardYen', 'broughtForwardAmount'],
  ['costYen', 'costAmount'],
  ['amountYen', 'amount'],
  ['unitYen', 'unitAmount'],
]);

const renameFields = record =>
  mapKeys(record, (_value, field) => NEW_FIELD_NAMES.get(field) ?? field);

const upgradeContent = ({ details: { feeYen, ...details }, ...lists }) => ({
  details: { ...details, feeAmount: feeYen, currency: 'JPY' },
  ...lists,
});

/** Every format 1 amount is in yen, which has no minor unit, so no value changes. */
export const addCurrency = data => ({
  ...data,
  competition: { ...renameFields(data.competition), currency: 'JPY' },
  participants: upgradeRecords(data.participants, renameFields),
  prizes: upgradeRecords(data.prizes, renameFields),
  payments: upgradeRecords(data.payments, renameFields),
  accountEntries: upgradeRecords(data.accountEntries, renameFields),
  sentSnapshots: upgradeSnapshots(data.sentSnapshots, upgradeContent),
});
