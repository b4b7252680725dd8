import fc from 'fast-check';
import { anyIndex } from './parameters';

const DETAILS = { name: 'Autumn Cup', date: '2027-10-16', firstTeeTime: '09:00' };

export const backupWrites = {
  importCompetitions: {
    getCase: data => ({
      competitions: [{ ...data, competition: { ...data.competition, ...DETAILS } }],
      resolutions: { [data.competition.id]: 'replace' },
    }),
    arbitrary: fc.record({
      age: anyIndex,
      resolution: fc.constantFrom('replace', 'keepBoth', 'keepMine'),
    }),
  },
};
