import { seedCompetition } from './seedCompetition';
import { setStop } from './setStop';

/** seedCompetition (2027-05-15, first tee 08:00) with a date or time of every dependent kind. */
export const seedSchedule = async details => {
  const database = await seedCompetition({
    details: { replyDeadline: '2027-04-20', meetTime: '07:30', ...details },
    players: ['Ann', 'Ben', 'Cara'],
    groups: [['Ann', 'Ben', 'Cara']],
    cars: [
      { driver: 'Ann', passengers: ['Ben', 'Cara'], departPlace: 'Shibuya', departTime: '06:00' },
    ],
  });
  setStop(database, 'Ben', { pickupPlace: 'Kamata', pickupTime: '06:15' });
  database.write('addRunSheetItems', {
    valuesList: [
      { time: '07:30', title: 'Check-in opens' },
      { time: '08:00', title: 'Play starts' },
    ],
  });
  database.write('saveTask', { values: { title: 'Order prizes', dueDate: '2027-05-01' } });
  return database;
};

/** Returns the dates and times of competition `data`, by their keys in DEPENDENT_KEYS. */
export const getDependentValues = data => ({
  replyDeadline: data.competition.replyDeadline,
  tasks: data.tasks.map(task => task.dueDate),
  groups: data.groups.map(group => group.startTime),
  meetTime: data.competition.meetTime,
  runSheet: data.runSheetItems.map(item => item.time),
  departures: data.cars.map(car => car.departTime),
  stops: data.carPassengers.map(seat => seat.pickupTime),
});
