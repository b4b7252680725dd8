/** SQLite cannot alter a CHECK, so the values move to a new column with `definition`. */
const redefineColumn = (table, column, definition) => [
  `ALTER TABLE ${table} RENAME COLUMN ${column} TO oldValue`,
  `ALTER TABLE ${table} ADD COLUMN ${column} ${definition}`,
  `UPDATE ${table} SET ${column} = oldValue`,
  `ALTER TABLE ${table} DROP COLUMN oldValue`,
];

// In version 1, a shotgun group's number was its hole. In the other formats, a side that differs
// from the calculated one was chosen by the organiser.
export default [
  ...redefineColumn(
    'competitions',
    'startFormat',
    `TEXT NOT NULL DEFAULT 'one_tee'
      CHECK (startFormat IN ('one_tee', 'out_in', 'named_tees', 'shotgun'))`,
  ),
  `ALTER TABLE competitions ADD COLUMN
    oneTeeSide TEXT NOT NULL DEFAULT 'OUT' CHECK (oneTeeSide IN ('OUT', 'IN'))`,
  'ALTER TABLE competitions ADD COLUMN teeNames TEXT',

  ...redefineColumn('groups', 'side', "TEXT NOT NULL DEFAULT 'OUT' CHECK (side <> '')"),
  'ALTER TABLE groups ADD COLUMN hole INTEGER CHECK (hole BETWEEN 1 AND 18)',
  `ALTER TABLE groups ADD COLUMN
    isTeeOverridden INTEGER NOT NULL DEFAULT 0 CHECK (isTeeOverridden IN (0, 1))`,
  `UPDATE groups SET
    hole = CASE startFormat WHEN 'shotgun' THEN (number - 1) % 18 + 1 END,
    isTeeOverridden = CASE startFormat
      WHEN 'one_tee' THEN side <> 'OUT'
      WHEN 'out_in' THEN side <> iif(number % 2 = 1, 'OUT', 'IN')
      ELSE 0
    END
    FROM competitions WHERE competitions.id = competitionId`,
];
