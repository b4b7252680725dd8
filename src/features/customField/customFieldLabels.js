import { compact, uniq } from 'es-toolkit/array';
import { findFieldByName, listCustomEntries } from '../../domain/participants/customValues';
import { MAX_CUSTOM_FIELD_COUNT } from '../../domain/rules/limits';
import { joinLines } from '../../utils/plainText';
import { selectCustomFields } from '../core/selectors';

/** Returns a line such as "Diet: Vegetarian" for each of `fields` in which `participant` has a value. */
export const describeCustomValues = (t, participant, fields) =>
  joinLines(
    ...listCustomEntries(participant, fields).map(([name, value]) =>
      t('customField.entry', { name, value }),
    ),
  );

/** Returns "Vegetarian 3" for a result of groupByCustomValue, or "2 × 4" where digits would adjoin. */
export const describeValueCount = ({ value, participants }) =>
  compact([value, /[\d０-９]$/.test(value) && '×', participants.length]).join('\u00a0');

/**
 * Names the fields of other competitions in `valuesList` for which the open competition had no
 * room, or returns null. `state` is the state after the write.
 */
export const describeOmittedFields = ({ t, formatList, state }, valuesList) => {
  const names = valuesList.flatMap(({ earlierEntries = [] }) =>
    earlierEntries.map(([name]) => name),
  );
  const omittedNames = uniq(names).filter(
    name => !findFieldByName(selectCustomFields(state), name),
  );
  return omittedNames.length > 0
    ? t('customField.omitted', { names: formatList(omittedNames), max: MAX_CUSTOM_FIELD_COUNT })
    : null;
};
