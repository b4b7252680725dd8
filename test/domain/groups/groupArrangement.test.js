import { planArrangement } from '../../../src/domain/groups/groupArrangement';
import { seedCompetition } from '../../support/seedCompetition';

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
