import { pick } from 'es-toolkit/object';
import { buildGroupViews, indexGroupsByParticipantId } from '../../../src/domain/groups/groupViews';
import { listCustomEntries } from '../../../src/domain/participants/customValues';
import { listWaitingPeople } from '../../../src/domain/participants/waitingList';
import { groupSchema } from '../../../src/domain/records/group';
import { participantSchema } from '../../../src/domain/records/participant';
import { formatRosterTable } from '../../../src/domain/roster/table/formatRosterTable';
import { getTableLabels } from '../../../src/features/participant/copyRosterTable';
import { createI18n } from '../../../src/i18n/createI18n';
import { pressControls } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { pasteRoster } from './pasteRoster';

const SEED = {
  details: { firstTeeTime: '09:10', startFormat: 'out_in' },
  players: [
    {
      name: '青木 健',
      reading: 'アオキ ケン',
      phone: '09000000001',
      email: 'aoki@example.com',
      handicap: -2.1,
      needsPickup: true,
      pickupArea: '横浜',
      note: "Can't eat nuts\n=1+1",
      participation: 'golf_only',
      customEntries: [
        ['Company', 'Acme'],
        ['Phone', '007'],
        ['Last year', 'Declined'],
      ],
    },
    { name: 'Ben', participation: 'party_only', travelsIndependently: true },
    'Cat',
    'Dan',
    { name: 'Eve', attendance: 'undecided', isWaiting: true },
    { name: 'Fay', attendance: 'undecided', isWaiting: true },
    { name: 'Gus', attendance: 'declined' },
  ],
  groups: [['青木 健'], ['Cat']],
};

/** Returns what a table holds of competition `data`, without ids. */
const summarizeData = data => ({
  people: data.participants.map(participant => ({
    ...pick(participant, Object.keys(participantSchema.fields)),
    customEntries: listCustomEntries(participant, data.customFields),
  })),
  waitingNames: listWaitingPeople(data.participants).map(({ name }) => name),
  starts: data.groups.map(group => pick(group, ['number', ...Object.keys(groupSchema.fields)])),
});

test.each(['en', 'ja', 'zh'])(
  'a table copied in %s loses nothing in a new competition',
  async language => {
    const source = await seedCompetition(SEED);
    source.write('moveToWaitingListFront', { id: source.getId('Fay') });
    const data = source.getData();
    const groupsByParticipantId = indexGroupsByParticipantId(buildGroupViews(data));
    const labels = getTableLabels(createI18n().getFixedT(language));

    const app = await pasteRoster(formatRosterTable({ ...data, groupsByParticipantId }, labels));
    await pressControls('Import 7 people');

    expect(summarizeData(app.getData())).toEqual(summarizeData(data));
    expect(app.getGroupNames()).toEqual(SEED.groups);
  },
);
