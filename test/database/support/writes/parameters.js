// Building blocks for the parameters of writes. Ids do not exist until a sequence runs, so a random
// parameter holds a reference, `{ collection, index, isForeign }`, which runSequences.js resolves.
import fc from 'fast-check';

export const listIds = records => records.map(record => record.id);

export const listGuests = participants =>
  participants.map(({ name }) => ({ name: `Guest of ${name}` }));

export const anyIndex = fc.nat(59);

/**
 * Half of the references are to the first or the last record, so that operations conflict. One in
 * ten is to a record of another competition.
 */
export const createReference = collection =>
  fc.record({
    collection: fc.constant(collection),
    index: fc.oneof(fc.constantFrom(0, -1), anyIndex),
    isForeign: fc.nat(9).map(number => number === 9),
  });

export const allowNull = arbitrary => fc.option(arbitrary);

export const allowUndefined = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });

export const createList = arbitrary => fc.array(arbitrary, { maxLength: 4 });

export const selectRecord = (collection, parameters) =>
  fc.record({ id: createReference(collection), ...parameters });

export const selectOrAddRecord = (collection, values) =>
  fc.record({ id: allowUndefined(createReference(collection)), values });

export const noParameters = fc.constant({});

export const anyFlag = fc.boolean();

export const anyText = fc.constantFrom(
  'Ann',
  "O'Brien",
  '<b>&',
  '=1+1',
  '{{count}}',
  '100%',
  '𠮷田',
  '🏌️‍♀️',
);

export const anyTime = fc.constantFrom('07:00', '08:00', '12:30', '23:30');

export const anyDate = fc.constantFrom('2026-12-31', '2027-05-15', '2028-02-29');

export const anyAmount = fc.constantFrom(0, 1000, 3000, 5000, 99999999);

export const anyAttendance = fc.constantFrom('attending', 'attending', 'undecided', 'declined');

export const anyParticipantId = createReference('participants');

export const guestListArbitraries = {
  participation: fc.constantFrom('golf_and_party', 'golf_and_party', 'golf_only', 'party_only'),
  isWaiting: anyFlag,
  customEntries: createList(
    fc.tuple(fc.constantFrom('Team', 'team', 'Diet', '__proto__'), allowNull(anyText)),
  ),
};

export const anyParticipant = fc.record({
  ...guestListArbitraries,
  name: anyText,
  attendance: anyAttendance,
  handicap: fc.constantFrom(null, -2.1, 0, 54),
  needsPickup: anyFlag,
  travelsIndependently: fc.constantFrom(false, false, true),
});
