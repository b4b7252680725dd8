import fc from 'fast-check';
import { WRITE_CASES } from './writeCases';
import { anyIndex } from './writes/parameters';

const DEFAULT_WEIGHT = 4;

/** Undo is frequent. Writes that discard or dilute the state that a sequence built up are rare. */
const WEIGHTS = {
  revertChanges: 40,
  createCompetition: 1,
  duplicateCompetition: 2,
  deleteCompetition: 1,
  deleteAllCompetitions: 1,
};

export const operationArbitrary = fc.oneof(
  ...Object.entries(WRITE_CASES).map(([writeName, { arbitrary: parameters }]) => ({
    weight: WEIGHTS[writeName] ?? DEFAULT_WEIGHT,
    arbitrary: fc.record({
      writeName: fc.constant(writeName),
      // Most operations go to the first competition, so that they conflict with each other.
      competitionIndex: fc.oneof({ weight: 3, arbitrary: fc.constant(0) }, anyIndex),
      parameters,
    }),
  })),
);
