const defineBoolean = column => `${column} INTEGER NOT NULL DEFAULT 0 CHECK (${column} IN (0, 1))`;

// No version 1 message had a pickup area, so existing passengers get no stop, stored or sent.
export default [
  'UPDATE participants SET travelsIndependently = 0 WHERE needsPickup',
  `ALTER TABLE participants ADD COLUMN ${defineBoolean('hasLostSeat')}
    CHECK (NOT (travelsIndependently AND (needsPickup OR hasLostSeat)))`,
  'ALTER TABLE cars ADD COLUMN fuelAmount INTEGER CHECK (fuelAmount >= 0)',
  'ALTER TABLE cars ADD COLUMN tollAmount INTEGER CHECK (tollAmount >= 0)',
  `ALTER TABLE cars ADD COLUMN ${defineBoolean('isDriverSharingCosts')}`,
  'ALTER TABLE carPassengers ADD COLUMN pickupPlace TEXT',
  `ALTER TABLE carPassengers ADD COLUMN pickupTime TEXT
    CHECK (pickupTime GLOB '[0-2][0-9]:[0-5][0-9]')`,
  `UPDATE sentSnapshots SET content = json_set(content, '$.players', json((
    SELECT json_group_array(json_set(value, '$.pickupPlace', NULL, '$.pickupTime', NULL))
    FROM json_each(content, '$.players')
  )))`,
];
