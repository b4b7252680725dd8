import { seedCompetition } from '../support/seedCompetition';

test('items with the same time keep their creation order, also after an edit', async () => {
  const { write, getData } = await seedCompetition();
  const [id] = write('addRunSheetItems', {
    valuesList: [
      { time: '09:00', title: 'Photo' },
      { time: '08:00', title: 'Rules' },
      { time: '08:00', title: 'Briefing' },
    ],
  });
  write('saveRunSheetItem', { id, values: { time: '08:00', title: 'Photo' } });
  expect(getData().runSheetItems.map(item => item.title)).toEqual(['Photo', 'Rules', 'Briefing']);
});

test('item 501 is refused', async () => {
  const { write } = await seedCompetition();
  const values = { time: '08:00', title: 'Photo' };
  write('addRunSheetItems', { valuesList: Array(500).fill(values) });
  expect(() => write('saveRunSheetItem', { values })).toThrow('TOO_MANY_RECORDS');
});
