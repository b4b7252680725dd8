import { renderSheet } from '../../../src/features/sheet/renderSheet';
import { createSheetLocale } from '../../support/sheetContent';

const COMPETITION = { name: 'Spring Cup', date: '2027-05-15', courseName: null };
const EMPTY_SHEET = { title: 'List', tables: [] };

const renderCell = cell =>
  renderSheet(
    { title: 'List', tables: [{ columns: [{ label: 'Name' }], rows: [{ cells: [cell] }] }] },
    COMPETITION,
    createSheetLocale(),
  );

test('the name of the competition is escaped', () => {
  const html = renderSheet(
    EMPTY_SHEET,
    { ...COMPETITION, name: '5/15 A&B <杯>' },
    createSheetLocale(),
  );
  expect(html).toContain('<h1>5&#x2F;15 A&amp;B &lt;杯&gt;</h1>');
});

test('no text of a sheet becomes markup', () => {
  const text = '<em>';
  const sheet = {
    title: text,
    facts: [text],
    tables: [
      { heading: text, columns: [{ label: text }], rows: [{ cells: [{ text, detail: text }] }] },
    ],
    notes: [text],
  };
  expect(
    renderSheet(sheet, { ...COMPETITION, courseName: text }, createSheetLocale()),
  ).not.toContain('<em>');
});

test.each([
  [0, '<span>0</span>'],
  [null, '<span></span>'],
  [undefined, '<span></span>'],
  ['{{title}}', '<span>{{title}}</span>'],
  [{ text: 'Ann', detail: 'HCP 9' }, '<span>Ann</span><small>HCP 9</small>'],
])('the cell %j is rendered as %s', (cell, expectedHtml) => {
  expect(renderCell(cell)).toContain(expectedHtml);
});

test.each([
  ['ja', 'ja-JP'],
  ['en', 'en-GB'],
  ['zh', 'zh-Hans-CN'],
])('a sheet in %s declares the language %s', (language, expectedTag) => {
  expect(renderSheet(EMPTY_SHEET, COMPETITION, createSheetLocale(language))).toContain(
    `<html lang="${expectedTag}">`,
  );
});

test('a sheet states when it was created', () => {
  jest.useFakeTimers({ now: new Date(2027, 4, 14, 21, 5) });
  expect(renderSheet(EMPTY_SHEET, COMPETITION, createSheetLocale())).toContain(
    'As of Fri 14 May 2027, 21:05',
  );
});
