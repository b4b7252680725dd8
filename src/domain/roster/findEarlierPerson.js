import { pick } from 'es-toolkit/object';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { PERSON_FIELDS } from '../records/participant';
import { compareEmails, comparePhones } from './identity';

/**
 * Indexes `{ personId, name, reading, phone, email, handicap }` records by name. Build the index
 * once per list, without the people who are already in the competition.
 */
export const indexEarlierPeople = earlierPeople =>
  groupByText(earlierPeople, ({ name }) => toSearchKey(name));

/** Returns the only earlier person with the name in `values`, if no contact detail differs. */
export const findEarlierPerson = (values, earlierPeopleIndex) => {
  const namesakes = earlierPeopleIndex.get(toSearchKey(values.name ?? ''));
  if (namesakes?.length !== 1) {
    return null;
  }
  const [person] = namesakes;
  const comparisons = [compareEmails(values, person), comparePhones(values, person)];
  return comparisons.includes('different') ? null : person;
};

/**
 * Returns the earlier person, or null, for each item of `valuesList`. When several items match one
 * person, the link goes to the only one that shares a contact detail, or else to none.
 */
export const findEarlierPeople = (valuesList, earlierPeopleIndex) => {
  const matches = valuesList
    .map((values, index) => ({
      values,
      index,
      person: findEarlierPerson(values, earlierPeopleIndex),
    }))
    .filter(({ person }) => person);
  const sharesContact = ({ values, person }) =>
    compareEmails(values, person) === 'same' || comparePhones(values, person) === 'same';

  const people = valuesList.map(() => null);
  for (const group of groupByText(matches, ({ person }) => person.personId).values()) {
    const candidates = group.length === 1 ? group : group.filter(sharesContact);
    if (candidates.length === 1) {
      people[candidates[0].index] = candidates[0].person;
    }
  }
  return people;
};

const isBlank = value => [undefined, null, false].includes(value);

/** Returns `values` with the id of `person`, whose details fill the blanks. */
export const linkToPerson = (values, person) => ({
  ...values,
  personId: person.personId,
  ...pick(
    person,
    PERSON_FIELDS.filter(field => isBlank(values[field])),
  ),
});
