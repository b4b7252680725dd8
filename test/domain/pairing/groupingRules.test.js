import {
  assignGroupingRule,
  listBrokenPairRules,
  listTeams,
} from '../../../src/domain/pairing/groupingRules';
import { seedCompetition } from '../../support/seedCompetition';

describe('listBrokenPairRules', () => {
  const groupMembers = [
    { participantId: 'ann', groupId: 'first' },
    { participantId: 'ben', groupId: 'first' },
    { participantId: 'cat', groupId: 'second' },
  ];
  const createRule = (kind, secondParticipantId) => ({
    kind,
    firstParticipantId: 'ann',
    secondParticipantId,
  });

  test('lists a separated pair and a joined pair', () => {
    const pairRules = [createRule('together', 'cat'), createRule('apart', 'ben')];
    expect(listBrokenPairRules({ pairRules, groupMembers })).toEqual(pairRules);
  });

  test('omits rules that hold', () => {
    const pairRules = [createRule('together', 'ben'), createRule('apart', 'cat')];
    expect(listBrokenPairRules({ pairRules, groupMembers })).toEqual([]);
  });

  test('omits a rule for a player without a group', () => {
    expect(
      listBrokenPairRules({ pairRules: [createRule('together', 'dan')], groupMembers }),
    ).toEqual([]);
  });
});

test('a team has the players of one value in any spelling, and no party-only guest', async () => {
  const seed = await seedCompetition({
    players: [
      { name: 'Ann', customEntries: [['Team', 'Team A']] },
      { name: 'Ben', customEntries: [['Team', 'team Ａ']] },
      { name: 'Cat', customEntries: [['Team', 'Team A']], participation: 'party_only' },
      'Dan',
      'Eve',
    ],
  });
  const {
    participants,
    customFields: [field],
  } = seed.getData();
  expect(
    listTeams({ participants, customFields: [{ ...field, groupingRule: 'together' }] }),
  ).toEqual([{ value: 'Team A', playerIds: ['Ann', 'Ben'].map(seed.getId) }]);
});

test('assigning a rule takes it from the other fields, and leaves their other rules', () => {
  const fields = [
    { id: 'team', groupingRule: 'together' },
    { id: 'company', groupingRule: 'none' },
    { id: 'level', groupingRule: 'spread' },
  ];
  const rules = assignGroupingRule(fields, 'together', ['company']).map(
    field => field.groupingRule,
  );
  expect(rules).toEqual(['none', 'together', 'spread']);
});
