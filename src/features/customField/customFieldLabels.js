import { groupByCustomValue, listCustomEntries } from '../../domain/participants/customValues';
import { joinLines } from '../../utils/plainText';

/** Returns a line such as "Diet: Vegetarian" for each of `fields` in which `participant` has a value. */
export const describeCustomValues = (t, participant, fields) =>
  joinLines(
    ...listCustomEntries(participant, fields).map(([name, value]) =>
      t('customField.entry', { name, value }),
    ),
  );

/** Returns a text such as "Vegetarian 3" for each value of `field` among `participants`. */
export const listValueCounts = (participants, field) =>
  groupByCustomValue(participants, field).map(
    group => `${group.value}\u00a0${group.participants.length}`,
  );
