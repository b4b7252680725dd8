// The data that every traversal starts from, with names of the maximum length.
import { seedCompetition } from '../seedCompetition';

/** The competition's date, so that the run sheet shows its Today view. */
export const TRAVERSAL_TIME = new Date(2027, 4, 15, 6, 0);

export const LONG_COMPETITION = 'The Twelfth Annual Lakeside Golf Society Spring Invitational';
export const DRIVER = 'Maria Alexandra Montgomery de Villanueva';
export const PASSENGER = '勅使河原'.repeat(10);
export const UNASSIGNED = 'W'.repeat(40);
export const ABSENTEE = 'Jonathan Frederick Archibald Worthington';
export const LONG_TEXT = 'Lakeside International Golf Club Terrace';

/** Returns a result of seedCompetition, after the optional `seed(database)` of `traversal`. */
export const seedTraversalDatabase = async traversal => {
  const earlierDatabase = await seedCompetition({
    details: { name: LONG_TEXT, date: '2026-10-10' },
    players: ['M'.repeat(40)],
  });
  const database = await seedCompetition({
    database: earlierDatabase,
    details: { name: LONG_COMPETITION, courseName: LONG_TEXT, meetTime: '07:30', feeAmount: 15000 },
    players: [
      { name: DRIVER, phone: '090-0000-0001', email: 'maria@example.com', handicap: -2.1 },
      { name: PASSENGER, reading: 'テシガワラ'.repeat(8), handicap: 36.5 },
      { name: UNASSIGNED, needsPickup: true, pickupArea: LONG_TEXT },
      ABSENTEE,
    ],
    groups: [[DRIVER, PASSENGER], []],
    cars: [{ driver: DRIVER, passengers: [PASSENGER], label: LONG_TEXT, departPlace: LONG_TEXT }],
  });
  const { write, getId } = database;
  write('settleFee', { participantId: getId(ABSENTEE) });
  write('setAttendance', { ids: [getId(ABSENTEE)], attendance: 'declined' });
  traversal.seed?.(database);
  return database;
};
