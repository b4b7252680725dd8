import { range } from 'es-toolkit/math';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

/**
 * seedCompetition with work left for every write. `playerCount` is a multiple of 6, at least 12.
 *
 * The first third of the players form pairs, each with a group, a car, a prize, a pair rule and a
 * payment. Group numbers start at 2, and the first car has no driver. The last player has declined,
 * and their payment is kept. The two before them wait. Everyone has a value in one custom field.
 */
export const seedPreparedCompetition = async playerCount => {
  const database = await seedCompetition({
    details: { feeAmount: 5000 },
    players: createPlayerNames(playerCount),
  });
  const { write, getData } = database;
  const ids = getData().participants.map(participant => participant.id);

  write('setParticipantValues', { ids, values: { customEntries: [['Team', 'Red']] } });
  write('setParticipantValues', {
    ids: ids.slice(-3, -1),
    values: { attendance: 'undecided', isWaiting: true },
  });
  write('settleFee', { participantId: ids.at(-1) });
  write('setAttendance', { ids: [ids.at(-1)], attendance: 'declined' });
  write('settleRefund', { id: getData().payments[0].id, values: { refundAmount: 0 } });

  const firstGroupId = write('addGroup');
  for (const pairIndex of range(playerCount / 6)) {
    const [firstId, secondId] = ids.slice(2 * pairIndex);
    const groupId = write('addGroup');
    write('moveToGroup', { participantId: firstId, groupId });
    write('moveToGroup', { participantId: secondId, groupId });
    const driverParticipantId = pairIndex === 0 ? null : secondId;
    const carId = write('addCar', { values: { driverParticipantId } });
    write('moveToCar', { participantId: firstId, carId });
    write('savePrize', { values: { rankLabel: 'Prize', winnerIds: [firstId] } });
    write('savePairRule', {
      values: { kind: 'together', firstParticipantId: firstId, secondParticipantId: secondId },
    });
    write('settleFee', { participantId: firstId });
  }
  write('deleteGroup', { id: firstGroupId });

  write('saveRunSheetItem', { values: { time: '07:00', title: 'Check-in' } });
  write('saveTask', { values: { title: 'Book the course', dueDate: '2027-04-15' } });
  write('saveAccountEntry', { values: { label: 'Lunch', unitAmount: 1500 } });
  write('saveMessageTemplate', { values: { messageType: 'thanks', language: 'en' } });
  write('saveUnconfirmedSnapshot', { messageType: 'final_details', channel: 'copy' });
  return database;
};
