// Every version 1 amount is in yen, which has no minor unit, so no value changes.
export default [
  `ALTER TABLE competitions ADD COLUMN
    currency TEXT NOT NULL DEFAULT 'JPY' CHECK (currency GLOB '[A-Z][A-Z][A-Z]')`,
  'ALTER TABLE competitions RENAME COLUMN feeYen TO feeAmount',
  'ALTER TABLE competitions RENAME COLUMN broughtForwardYen TO broughtForwardAmount',
  'ALTER TABLE participants RENAME COLUMN feeYen TO feeAmount',
  'ALTER TABLE prizes RENAME COLUMN costYen TO costAmount',
  'ALTER TABLE payments RENAME COLUMN amountYen TO amount',
  'ALTER TABLE accountEntries RENAME COLUMN unitYen TO unitAmount',
  `UPDATE sentSnapshots SET content = json_set(
    json_remove(content, '$.details.feeYen'),
    '$.details.feeAmount', json_extract(content, '$.details.feeYen'),
    '$.details.currency', 'JPY'
  )`,
];
