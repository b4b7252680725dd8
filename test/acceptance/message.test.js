import { pressControls, renderHub } from '../support/renderApp';

test('check 9: the copied summary has the course, the meeting time, and each group’s start and members', async () => {
  const { services } = await renderHub({
    details: { courseName: 'Lakeside Golf Club', meetTime: '07:30' },
    players: ['Ann', 'Ben', 'Cat', 'Dan'],
    groups: [
      ['Ann', 'Ben'],
      ['Cat', 'Dan'],
    ],
  });

  await pressControls('E-mail summary', 'Copy');

  const pastedText = await services.clipboard.readText();
  expect(pastedText).toContain('Course: Lakeside Golf Club');
  expect(pastedText).toContain('Meeting time: 07:30');
  expect(pastedText).toContain('Group 1 (08:00 OUT)\nAnn, Ben');
  expect(pastedText).toContain('Group 2 (08:08 OUT)\nCat, Dan');
});
