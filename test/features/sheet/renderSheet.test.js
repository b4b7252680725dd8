import { renderSheet } from '../../../src/features/sheet/renderSheet';
import { createSheetLocale } from '../../support/sheetContent';

const COMPETITION = { name: 'Spring Cup', date: '2027-05-15', courseName: null };
const EMPTY_SHEET = { title: 'List', tables: [] };

/** Renders `tables`, and returns the text of each element named `tagName`. */
const listRenderedTexts = (tagName, tables) =>
  renderSheet({ title: 'List', tables }, COMPETITION, createSheetLocale())
    .match(new RegExp(`<${tagName} .*?</${tagName}>`, 'g'))
    .map(html => html.replace(/(<.*?>)+/g, ' ').trim());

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
      {
        heading: text,
        columns: [{ label: text }],
        rows: [{ cells: [{ text, detail: text }], note: text }, { cells: [{ items: [text] }] }],
      },
    ],
    notes: [text],
  };
  expect(
    renderSheet(sheet, { ...COMPETITION, courseName: text }, createSheetLocale()),
  ).not.toContain('<em>');
});

test.each([
  [0, '0'],
  [null, ''],
  [undefined, ''],
  ['{{title}}', '{{title}}'],
  [{ text: 'Ann', detail: 'HCP 9' }, 'Ann HCP 9'],
  [{ items: ['Ann', { text: 'Ben', detail: 'HCP 9' }, null] }, 'Ann Ben HCP 9'],
])('the cell %j is rendered as "%s"', (cell, expectedText) => {
  const table = { columns: [{ label: 'Name', isWritable: true }], rows: [{ cells: [cell] }] };
  expect(listRenderedTexts('td', [table])).toEqual([expectedText]);
});

describe('an empty column', () => {
  const createTable = (handicap, options) => ({
    columns: [{ label: 'HCP', ...options }, { label: 'Name' }],
    rows: [{ cells: [handicap, 'Ann'] }],
  });

  test.each([null, '', { text: null, detail: '' }])('of %j is omitted', cell => {
    expect(listRenderedTexts('t[hd]', [createTable(cell)])).toEqual(['Name', 'Ann']);
  });

  test.each(['isWritable', 'isCheckbox'])('is printed with %s', flag => {
    expect(listRenderedTexts('th', [createTable(null, { [flag]: true })])).toEqual(['HCP', 'Name']);
  });

  test('is printed if another table has a value in it, even 0', () => {
    const tables = [createTable(null), createTable(0)];
    expect(listRenderedTexts('td', tables)).toEqual(['', 'Ann', '0', 'Ann']);
  });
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
