import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../../utils/collections';

/** The answer that adds a row as another person. */
export const NEW_PERSON = 'new';

/** The evidence that links a row to a participant, strongest first. */
const MATCH_RULES = [
  ({ name, sharesEmail }) => name === 'same' && sharesEmail,
  ({ name, sharesContact }) => name === 'same' && sharesContact,
  // A couple can share an address or a number, so the name must also fit, or be absent.
  ({ name, sharesContact }, row) => sharesContact && (name === 'short' || row.values.name === ''),
  ({ name, hasOtherContact }) => name === 'same' && !hasOtherContact,
  ({ isRemembered, hasOtherContact }) => isRemembered && !hasOtherContact,
  ({ name, hasOtherContact }, _row, count) => name === 'short' && !hasOtherContact && count === 1,
];

/**
 * Links rows to participants. A rule applies only where it fits one row and one participant.
 *
 * @param options.findCandidates A result of createCandidateFinder.
 * @param options.answers By row index: a participant, NEW_PERSON, or undefined.
 * @returns For each row `{ participant, candidates }`. Without a `participant`, the row is a new
 *   person unless there are `candidates`, the unlinked participants that it may be.
 */
export const matchParticipants = (rows, { findCandidates, answers }) => {
  const links = new Map();
  const linkedParticipants = new Set();
  const linkRow = (row, participant) => {
    links.set(row, participant);
    linkedParticipants.add(participant);
  };

  /** Lists each unlinked row that `isMatch` fits, with the unlinked participants that it fits. */
  const listMatches = isMatch =>
    rows
      .filter(row => !links.has(row))
      .map(row => {
        const candidates = findCandidates(row.values);
        const participants = candidates
          .filter(candidate => isMatch(candidate, row, candidates.length))
          .map(candidate => candidate.participant)
          .filter(participant => !linkedParticipants.has(participant));
        return { row, participants };
      })
      .filter(({ participants }) => participants.length > 0);

  rows.forEach((row, index) => {
    if (answers[index]) {
      linkRow(row, answers[index] === NEW_PERSON ? null : answers[index]);
    }
  });

  for (const isMatch of MATCH_RULES) {
    const matchesById = groupBy(listMatches(isMatch), match => match.participants[0].id);
    for (const [{ row, participants }, secondMatch] of Object.values(matchesById)) {
      if (!secondMatch && participants.length === 1) {
        linkRow(row, participants[0]);
      }
    }
  }

  const matchesByRow = indexBy(listMatches(Boolean), 'row');
  return rows.map(row => ({
    participant: links.get(row) ?? null,
    candidates: matchesByRow.get(row)?.participants ?? [],
  }));
};
