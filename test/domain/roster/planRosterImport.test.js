import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { NEW_PERSON, planRosterImport } from '../../../src/domain/roster/planRosterImport';

const FIRST = { id: 'first', name: '青木 健', email: 'a@example.com', handicap: 12, phone: null };
const SECOND = { ...FIRST, id: 'second', email: 'b@example.com', handicap: 20 };

const createPlan = (lines, participants, answers) =>
  planRosterImport(
    parseRoster(['氏名,メール,HC', ...lines].join('\n')).rows,
    participants,
    answers,
  );

const summarizePlan = plan =>
  plan.map(({ status, participant }) => (participant ? `${status} ${participant.id}` : status));

test.each([
  ['an unknown name is new', ['石井,,3'], [FIRST], ['new']],
  ['spacing does not affect a match', ['青木健,,12'], [FIRST], ['unchanged first']],
  ['a blank erases nothing', ['青木 健,,'], [FIRST], ['unchanged first']],
  ['an invalid row matches nobody', ['青木 健,,99'], [FIRST], ['invalid']],
  [
    'the address selects a namesake',
    ['青木 健,B@example.com,3'],
    [FIRST, SECOND],
    ['updated second'],
  ],
  ['namesakes without an address are ambiguous', ['青木 健,,3'], [FIRST, SECOND], ['ambiguous']],
  ['another address is ambiguous', ['青木 健,c@example.com,'], [FIRST], ['ambiguous']],
  [
    'the namesake of a matched person is new',
    ['青木 健,c@example.com,', '青木 健,a@example.com,'],
    [FIRST],
    ['new', 'unchanged first'],
  ],
  [
    'two rows for one person are ambiguous',
    ['青木 健,,3', '青木 健,,4'],
    [FIRST],
    ['ambiguous', 'ambiguous'],
  ],
  [
    'a repeated paste of namesakes asks nothing',
    ['青木 健,,12', '青木 健,,20'],
    [FIRST, SECOND],
    ['unchanged first', 'unchanged second'],
  ],
])('%s', (description, lines, participants, expected) => {
  expect(summarizePlan(createPlan(lines, participants))).toEqual(expected);
});

test('lists the old and new value of each changed field', () => {
  expect(createPlan(['青木 健,a@example.com,0'], [FIRST])[0].changes).toEqual([
    { field: 'handicap', oldValue: 12, newValue: 0 },
  ]);
});

test('offers the namesakes as candidates', () => {
  expect(createPlan(['青木 健,,3'], [FIRST, SECOND])[0].candidates).toEqual([FIRST, SECOND]);
});

test.each([
  ['second', 'updated second'],
  [NEW_PERSON, 'new'],
])('the answer %s resolves an ambiguous row', (answer, expected) => {
  expect(summarizePlan(createPlan(['青木 健,,3'], [FIRST, SECOND], { 0: answer }))).toEqual([
    expected,
  ]);
});

test('two answers cannot update one person', () => {
  expect(
    summarizePlan(createPlan(['青木 健,,3', '青木 健,,4'], [FIRST], { 0: 'first', 1: 'first' })),
  ).toEqual(['updated first', 'new']);
});

describe('a similar name', () => {
  const createParticipant = name => ({ id: name, name });

  test.each([
    ['岡田', '岡田 茂'],
    ['岡田', '岡田茂'],
    ['岡田 茂', '岡田'],
    ['渡辺 茂', '渡邊 茂'],
    ['Tom', 'Tom Reed'],
  ])('%s is a question when %s is a participant', (name, storedName) => {
    expect(summarizePlan(createPlan([`${name},,3`], [createParticipant(storedName)]))).toEqual([
      'ambiguous',
    ]);
  });

  test('is new when only the family name is shared', () => {
    expect(summarizePlan(createPlan(['岡田 愛,,3'], [createParticipant('岡田 茂')]))).toEqual([
      'new',
    ]);
  });

  test('is new when the participant has a row of their own', () => {
    const plan = createPlan(['岡田,,3', '岡田 茂,,'], [createParticipant('岡田 茂')]);
    expect(summarizePlan(plan)).toEqual(['new', 'unchanged 岡田 茂']);
  });

  test('updates the participant that the organiser chooses', () => {
    const plan = createPlan(['岡田,,3'], [createParticipant('岡田 茂')], { 0: '岡田 茂' });
    expect(summarizePlan(plan)).toEqual(['updated 岡田 茂']);
  });
});
