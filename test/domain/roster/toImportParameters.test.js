import { chunk } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { buildGroupViews, indexGroupsByParticipantId } from '../../../src/domain/groups/groupViews';
import { toImportParameters } from '../../../src/domain/roster/import/toImportParameters';
import { formatRosterTable } from '../../../src/domain/roster/table/formatRosterTable';
import { getTableLabels } from '../../../src/features/participant/copyRosterTable';
import { createI18n } from '../../../src/i18n/createI18n';
import { seedCompetition } from '../../support/seedCompetition';
import { buildItems } from './buildItems';

/** Imports `text` into a result of seedCompetition, with the preview's default choices. */
const importText = (text, { getData, write }) =>
  write(
    'importRoster',
    toImportParameters(buildItems(text, getData().participants), { createsGroups: true }),
  );

const listStarts = ({ groups }) =>
  groups.map(group => pick(group, ['number', 'startTime', 'side', 'hole']));

test.each([
  ['en', { startFormat: 'named_tees', teeNames: 'Old Course, New' }],
  ['en', { startFormat: 'named_tees', teeNames: 'Yes, 19' }],
  ['ja', { startFormat: 'named_tees', teeNames: '東 → 南、西' }],
  ['zh', { startFormat: 'named_tees', teeNames: 'A场、B场' }],
  ['ja', { startFormat: 'shotgun' }],
  ['zh', { startFormat: 'out_in', firstTeeTime: null }],
])('a table copied in %s keeps the starts of %j', async (language, details) => {
  const players = ['Ann', 'Ben', 'Cat'];
  const source = await seedCompetition({ details, players, groups: chunk(players, 1) });
  const data = source.getData();
  const groupsByParticipantId = indexGroupsByParticipantId(buildGroupViews(data));
  const labels = getTableLabels(createI18n().getFixedT(language));
  const target = await seedCompetition({ details: { firstTeeTime: null } });

  importText(formatRosterTable({ ...data, groupsByParticipantId }, labels), target);

  expect(listStarts(target.getData())).toEqual(listStarts(data));
});

test.each([
  [{ travelsIndependently: true }, 'Yes', { needsPickup: true, travelsIndependently: false }],
  [{ needsPickup: true }, 'Own car', { needsPickup: false, travelsIndependently: true }],
])('a pasted pickup answer replaces %j', async (values, cell, expectedValues) => {
  const target = await seedCompetition({ players: [{ name: 'Ann', ...values }] });

  importText(`Name\tPickup\nAnn\t${cell}`, target);

  expect(target.getData().participants).toMatchObject([expectedValues]);
});
