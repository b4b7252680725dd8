import { compact, countBy, groupBy, uniq } from 'es-toolkit/array';
import { groupByText } from '../../../utils/collections';
import { toSearchKey } from '../../../utils/text';
import { compareContacts, toEmailKey, toPhoneKey } from '../../participants/contactDetails';
import { findEarlierPerson } from '../../participants/earlierPeople';
import { compareNames, describeName, listIndexKeys } from './nameKeys';

const describePerson = (values, aliases) => {
  const name = describeName(values.name);
  const reading = describeName(values.reading ?? '');
  const aliasKeys = aliases.map(alias => toSearchKey(alias.name));
  const contactKeys = [toEmailKey(values.email ?? ''), toPhoneKey(values.phone ?? '')];
  const keys = [name.key, reading.key, ...listIndexKeys(name), ...contactKeys, ...aliasKeys];
  return { values, name, reading, aliasKeys, keys: compact(keys) };
};

const toCandidate = (pasted, stored) => {
  const isSameText = (first, second) => first.key !== '' && first.key === second.key;
  const isReading =
    isSameText(pasted.name, stored.reading) || isSameText(pasted.reading, stored.name);
  const readingRelation = isSameText(pasted.reading, stored.reading) ? 'similar' : null;
  const comparisons = compareContacts(pasted.values, stored.values);
  return {
    participant: stored.values,
    name: isReading ? 'same' : (compareNames(pasted.name, stored.name) ?? readingRelation),
    isRemembered: stored.aliasKeys.includes(pasted.aliasKeys[0]),
    sharesEmail: comparisons[0] === 'same',
    sharesContact: comparisons.includes('same'),
    hasOtherContact: comparisons.includes('different'),
  };
};

/**
 * Returns a function that lists the participants whom pasted `values` may describe, each with the
 * evidence. `name` is a result of compareNames.
 */
export const createCandidateFinder = ({ participants, rosterAliases }) => {
  const aliasesById = groupBy(rosterAliases, alias => alias.participantId);
  const pairs = participants
    .map(participant => describePerson(participant, aliasesById[participant.id] ?? []))
    .flatMap(person => person.keys.map(key => ({ key, person })));
  const pairsByKey = groupByText(pairs, pair => pair.key);
  const listCandidates = (pasted, keys) =>
    uniq(keys.flatMap(key => pairsByKey.get(key) ?? []).map(pair => pair.person))
      .map(person => toCandidate(pasted, person))
      .filter(({ name, isRemembered, sharesContact }) => name || isRemembered || sharesContact);
  // Each choice in the preview matches every row again, and leaves the other rows' values as they are.
  const candidatesByValues = new WeakMap();

  return values => {
    if (!candidatesByValues.has(values)) {
      const pasted = describePerson(values, [values]);
      const namesakes = listCandidates(pasted, [pasted.name.key]);
      // Nothing outranks an equal name with an equal contact detail, so the search can stop there.
      const isSettled = namesakes.some(
        ({ name, sharesContact }) => name === 'same' && sharesContact,
      );
      candidatesByValues.set(values, isSettled ? namesakes : listCandidates(pasted, pasted.keys));
    }
    return candidatesByValues.get(values);
  };
};

/** Returns the earlier person, or null, for each of `valuesList`. Among namesakes, a contact decides. */
export const findEarlierPeople = (valuesList, earlierPeopleIndex) => {
  const people = valuesList.map(values => findEarlierPerson(values, earlierPeopleIndex));
  const counts = countBy(compact(people), person => person.personId);
  const findOwnerIndex = person =>
    valuesList.findIndex(
      (values, index) =>
        people[index] === person && compareContacts(person, values).includes('same'),
    );
  const isCertain = (person, index) =>
    counts[person.personId] === 1 || findOwnerIndex(person) === index;
  return people.map((person, index) => (person && isCertain(person, index) ? person : null));
};
