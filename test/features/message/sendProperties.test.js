// Runs random edits, sends and truthful answers against a model of what each player holds. A player
// learns a fact only from the text of a message that was delivered to them.
import { difference } from 'es-toolkit/array';
import { mapValues, pick, pickBy } from 'es-toolkit/object';
import fc from 'fast-check';
import { buildCarViews, listOccupants } from '../../../src/domain/cars/carViews';
import { buildGroupViews } from '../../../src/domain/groups/groupViews';
import { composeMessage } from '../../../src/features/message/compose/composeMessage';
import {
  selectHasUnsentChanges,
  selectMessageSource,
  selectUnconfirmedVersions,
} from '../../../src/features/message/messageSelectors';
import { listRecipients } from '../../../src/features/message/messageTypes';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { seedCompetition } from '../../support/seedCompetition';

const NAMES = ['Ann', 'Ben', 'Cat', 'Dan'];
const NOTES = 'Bring a jacket.';
const locale = getLocale(createI18n(), 'JPY');

const findGroup = (data, id) =>
  buildGroupViews(data).find(group => group.members.some(member => member.id === id));

const findCar = (data, id) =>
  buildCarViews(data).find(car => listOccupants(car).some(occupant => occupant.id === id));

const listSortedNames = people => people.map(({ name }) => name).sort();

/** For each section: a player's true value, and whether the `text` of a change notice restates it. */
const FACTS = {
  details: {
    getValue: data => data.competition.meetTime,
    isInNotice: text => text.includes('Meeting time:'),
  },
  fee: {
    getValue: data => data.competition.feeAmount,
    isInNotice: text => text.includes('Fee:'),
  },
  groups: {
    getValue: (data, id) => {
      const group = findGroup(data, id);
      return group
        ? [group.number, group.startTime, ...listSortedNames(group.members)].join()
        : 'none';
    },
    isInNotice: (text, data, id) => {
      const group = findGroup(data, id);
      return text.includes(group ? `Group ${group.number}` : 'Not yet in a group');
    },
  },
  cars: {
    getValue: (data, id) => {
      const car = findCar(data, id);
      return car ? [car.number, ...listSortedNames(listOccupants(car))].join() : 'none';
    },
    isInNotice: (text, data, id) => {
      const car = findCar(data, id);
      return text.includes(car ? `Car ${car.number}` : 'No longer in a car');
    },
  },
  notes: {
    getValue: data => data.competition.notes,
    isInNotice: text => text.includes(NOTES),
  },
};

const getSource = ({ database }) => selectMessageSource({ competitionData: database.getData() });
const listUnconfirmed = ({ database }) =>
  selectUnconfirmedVersions({ competitionData: database.getData() });
const hasOutdatedVersion = model => listUnconfirmed(model).some(version => version.isOutdated);

const sendMessage = (model, isDelivered, messageType, recipientPersonId) => {
  const { database, heldFacts, deliveredIds } = model;
  const data = database.getData();
  const { text, recipients, hiddenSections } = composeMessage(
    locale,
    getSource(model),
    messageType,
    recipientPersonId,
  );
  const version = database.write('saveUnconfirmedSnapshot', {
    messageType,
    recipientPersonId,
    channel: 'copy',
  });
  if (!isDelivered) {
    return;
  }
  deliveredIds.add(version.id);
  for (const { id, name } of recipients) {
    const statedFacts = pickBy(FACTS, (fact, section) =>
      messageType === 'change_notice'
        ? fact.isInNotice(text, data, id)
        : !hiddenSections.includes(section),
    );
    heldFacts[name] = {
      ...heldFacts[name],
      ...mapValues(statedFacts, fact => fact.getValue(data, id)),
    };
  }
};

/** Each send runs only where the message screen offers it. */
const ACTIONS = {
  setMeetTime: ({ database }, { flag }) =>
    database.updateDetails({ meetTime: flag ? '07:00' : '07:20' }),
  setFee: ({ database }, { flag }) => database.updateDetails({ feeAmount: flag ? 5000 : 6000 }),
  setNotes: ({ database }, { flag }) => database.updateDetails({ notes: flag ? NOTES : null }),
  setStart: ({ database }, { flag }) =>
    database.overrideStart(2, { startTime: flag ? '09:00' : null }),
  decline: ({ database }, { name }) =>
    database.write('setAttendance', { ids: [database.getId(name)], attendance: 'declined' }),
  joinGroup: ({ database: { write, getId, groupIds } }, { name, flag }) => {
    write('setAttendance', { ids: [getId(name)], attendance: 'attending' });
    write('moveToGroup', { participantId: getId(name), groupId: groupIds[Number(flag)] });
  },
  joinCar: ({ database: { write, getId, carIds } }, { name, flag }) => {
    write('setAttendance', { ids: [getId(name)], attendance: 'attending' });
    write('moveToCar', { participantId: getId(name), carId: carIds[Number(flag)] });
  },
  sendFinalDetails: (model, { isDelivered, flag, sections }) => {
    model.database.write('setHiddenSections', {
      messageType: 'final_details',
      sections: flag ? sections : [],
    });
    sendMessage(model, isDelivered, 'final_details');
  },
  sendNotice: (model, { isDelivered }) => {
    if (getSource(model).sendStatus.changes && !hasOutdatedVersion(model)) {
      sendMessage(model, isDelivered, 'change_notice');
    }
  },
  sendPersonalDetails: (model, { isDelivered }) =>
    getSource(model).sendStatus.uninformedPlayers.forEach(({ personId }) =>
      sendMessage(model, isDelivered, 'personal_details', personId),
    ),
  answerQuestion: model => {
    for (const { id } of listUnconfirmed(model).slice(-1)) {
      model.database.write(
        model.deliveredIds.has(id) ? 'confirmSnapshot' : 'deleteUnconfirmedSnapshot',
        { id },
      );
    }
  },
  answerAllQuestions: model => listUnconfirmed(model).forEach(() => ACTIONS.answerQuestion(model)),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    name: fc.constantFrom(...NAMES),
    flag: fc.boolean(),
    isDelivered: fc.constantFrom(true, true, false),
    sections: fc.subarray(Object.keys(FACTS)),
  }),
  { maxLength: 40, size: 'max' },
);

/** Does everything that the app asks for. */
const CLOSING_STEPS = [
  'answerAllQuestions',
  'sendNotice',
  'sendPersonalDetails',
  'answerAllQuestions',
].map(action => ({ action, isDelivered: true }));

const expectTruthfulStatus = model => {
  const data = model.database.getData();
  const source = getSource(model);
  const { announcedSections, changes } = source.sendStatus;
  const noticeRecipients = listRecipients(source, 'change_notice');
  const upToDatePlayers = difference(listRecipients(source, 'final_details'), [
    ...noticeRecipients,
    ...listRecipients(source, 'personal_details'),
  ]);

  for (const { id, name } of upToDatePlayers) {
    const expectedFacts = mapValues(pick(FACTS, announcedSections), fact =>
      fact.getValue(data, id),
    );
    expect({ name, ...model.heldFacts[name] }).toMatchObject({ name, ...expectedFacts });
  }
  if (listUnconfirmed(model).length === 0 && announcedSections.includes('details')) {
    for (const { name } of noticeRecipients) {
      expect(model.heldFacts[name].details).toBe(changes.details.before.meetTime);
    }
  }
};

test(
  'the app’s account of what is unsent agrees with what the players hold',
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const database = await seedCompetition({
          details: { meetTime: '07:00', feeAmount: 5000 },
          players: ['Ann', 'Ben', 'Cat', { name: 'Dan', attendance: 'undecided' }, 'Eve', 'Fay'],
          cars: [
            { driver: 'Eve', passengers: ['Ann'], capacity: 5 },
            { driver: 'Fay', capacity: 5 },
          ],
          groups: [['Ann', 'Ben'], ['Cat']],
        });
        const model = { database, heldFacts: {}, deliveredIds: new Set() };
        for (const step of [...steps, ...CLOSING_STEPS]) {
          ACTIONS[step.action](model, step);
          if (!hasOutdatedVersion(model)) {
            expectTruthfulStatus(model);
          }
        }
        expect(selectHasUnsentChanges({ competitionData: database.getData() })).toBe(false);
      }),
      { numRuns: 60, seed: 21 },
    ),
  120000,
);
