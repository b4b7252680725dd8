import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { PERSON_FIELDS } from '../records/participant';
import { compareContacts } from './contactDetails';

/** Indexes the result of the query listEarlierPeople by name. Build the index once per list. */
export const indexEarlierPeople = earlierPeople =>
  groupByText(earlierPeople, ({ name }) => toSearchKey(name));

/** Returns the only earlier person with the name in `values`, if no contact detail differs. */
export const findEarlierPerson = (values, earlierPeopleIndex) => {
  const namesakes = earlierPeopleIndex.get(toSearchKey(values.name ?? ''));
  if (namesakes?.length !== 1) {
    return null;
  }
  const [person] = namesakes;
  const comparisons = compareContacts(values, person);
  return comparisons.includes('different') ? null : person;
};

const isBlankValue = value => [undefined, null, false].includes(value);

/** These exclude each other, so they are one choice, which is blank only when both are. */
const RIDE_CHOICE_FIELDS = ['needsPickup', 'travelsIndependently'];

/** Returns the details of `person` that fill the blanks in `values`. */
export const getCopiedDetails = (values, person) => {
  const blankFields = PERSON_FIELDS.filter(field => isBlankValue(values[field]));
  const hasRideChoice = RIDE_CHOICE_FIELDS.some(field => values[field]);
  return pick(person, hasRideChoice ? difference(blankFields, RIDE_CHOICE_FIELDS) : blankFields);
};

/** Returns `values` with the id of `person`, whose details and custom values fill the blanks. */
export const linkToPerson = (values, person) => ({
  ...values,
  ...pick(person, ['personId', 'earlierEntries']),
  ...getCopiedDetails(values, person),
});
