import { parseRoster } from '../../../src/domain/roster/parseRoster';

const OPTIONS = { competitionDate: '2027-05-15' };

export const parseRows = (text, options) => parseRoster(text, { ...OPTIONS, ...options }).rows;

/** Returns the values of each row, with the types of its `questions` if it has any. */
export const parseValues = (text, options) =>
  parseRows(text, options).map(({ values, questions }) => ({
    ...values,
    ...(questions.length > 0 && { questions: questions.map(({ type }) => type) }),
  }));

/** Returns the name of each row, followed by "?" if the row has a question. */
export const parseNames = (text, options) =>
  parseValues(text, options).map(({ name, questions }) => (questions ? `${name}?` : name));

export const parseUnusedTexts = text =>
  parseRows(text).flatMap(row => row.unusedTexts.map(unused => unused.text));
