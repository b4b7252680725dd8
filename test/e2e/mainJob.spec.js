import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  pickDateTime,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

const ATTENDANCE_BY_NAME = {
  Ann: 'Attending',
  Ben: 'Attending',
  Cat: 'Declined',
  Dan: 'Attending',
  Eve: 'Attending',
  Fay: 'Attending',
};

const EXPECTED_PARAGRAPHS = [
  '■ Autumn Cup\nDate: Sat 13 Oct 2035\nCourse: Lakeside Golf Club\nMeeting time: 07:30\nFirst tee time: 08:00',
  '■ Groups\nGroup 1 (08:00 OUT)\nAnn, Ben, Dan, Eve',
  'Group 2 (08:08 OUT)\nFay',
];

const createCompetition = async page => {
  await tapButtons(page, 'Create competition');
  await fillField(page, 'Name', 'Autumn Cup');
  await pickDateTime(page, 'Date', '2035-10-13');
  await fillField(page, 'Golf course', 'Lakeside Golf Club');
  await pickDateTime(page, 'Meeting time', '07:30');
  await pickDateTime(page, 'First tee time', '08:00');
  await tapButtons(page, 'Save');
};

const addParticipants = async page => {
  await tapButtons(page, 'Participants');
  for (const [name, attendance] of Object.entries(ATTENDANCE_BY_NAME)) {
    await tapButtons(page, 'Add participant');
    await fillField(page, 'Name', name);
    await tapControl(getControl(page, attendance, 'radio'));
    await tapButtons(page, 'Save');
  }
  await tapButtons(page, 'Back');
};

test('a new competition ends in a copied summary with tee times, and survives a reload', async ({
  page,
}) => {
  await page.goto('/');
  await createCompetition(page);
  await addParticipants(page);
  await tapButtons(page, 'Groups', 'Auto-fill', 'Back', 'E-mail summary', 'Copy');

  await expect.poll(() => readClipboard(page)).toContain(EXPECTED_PARAGRAPHS.join('\n\n'));

  await page.reload();
  await expect(getText(page, '5 of 6 attending')).toBeVisible();
  await tapButtons(page, 'Autumn Cup', 'E-mail summary');
  for (const paragraph of EXPECTED_PARAGRAPHS) {
    await expect(getText(page, paragraph)).toBeVisible();
  }
});
