import { planArrangement } from '../../../src/domain/groups/groupArrangement';
import { getTee } from '../../../src/domain/groups/tees';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

test('a pair that is kept together is not reported as a repeat', async () => {
  const seed = await seedCompetition({ players: ['Ann', 'Ben', 'Cat'] });
  const [annId, benId, catId] = ['Ann', 'Ben', 'Cat'].map(seed.getId);
  const pairRules = [{ kind: 'together', firstParticipantId: benId, secondParticipantId: annId }];

  const { arrangement } = planArrangement(
    { ...seed.getData(), pairRules },
    {
      pastGroups: [
        [annId, benId],
        [annId, catId],
      ],
    },
  );

  expect(arrangement[0].repeatedPairs).toEqual([{ playerIds: [annId, catId], meetingCount: 1 }]);
});

test.each([
  ['out_in', ['08:00 OUT', '08:08 OUT']],
  ['named_tees', ['08:00 East', '08:08 East']],
  ['shotgun', ['08:00 1', '08:00 2']],
])(
  'with %s, the groups of a large team follow one another',
  async (startFormat, expectedStarts) => {
    const seed = await seedCompetition({
      details: { startFormat, teeNames: 'East, South, West' },
      players: createPlayerNames(16).map((name, index) => ({
        name,
        customEntries: index < 8 ? [['Team', 'Red']] : [],
      })),
    });
    const data = seed.getData();
    const customFields = data.customFields.map(field => ({ ...field, groupingRule: 'together' }));

    const { arrangement } = planArrangement({ ...data, customFields }, {});

    const teamGroups = arrangement.filter(group => group.members[0].customValues !== null);
    expect(teamGroups.map(group => `${group.startTime} ${getTee(group)}`)).toEqual(expectedStarts);
  },
);
