import { describeItem } from '../../../src/features/roster/rosterLabels';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { buildItems } from '../../domain/roster/buildItems';

test("a pasted group's start time follows the 12-hour setting", () => {
  const locale = getLocale(createI18n('en'), 'USD', { uses24HourClock: false });
  const [item] = buildItems('Group,Time,Name\n1,13:30,Ann Lee', []);

  expect(describeItem(locale, item)).toBe('Group 1 1:30 PM');
});
