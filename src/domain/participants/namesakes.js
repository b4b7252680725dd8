import { uniqBy } from 'es-toolkit/array';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';

const DISTINGUISHING_FIELDS = ['reading', 'pickupArea', 'phone', 'email'];

/**
 * Returns a Map from the id of each participant who shares a name to a text that tells them apart:
 * a field in which they all differ, or else their position in entry order.
 */
export const describeNamesakes = participants => {
  const namesakeLists = Array.from(
    groupByText(participants, ({ name }) => toSearchKey(name)).values(),
  ).filter(namesakes => namesakes.length > 1);
  return new Map(
    namesakeLists.flatMap(namesakes => {
      const field = DISTINGUISHING_FIELDS.find(
        name => uniqBy(namesakes, namesake => namesake[name]).length === namesakes.length,
      );
      return namesakes.map(namesake => [
        namesake.id,
        namesake[field] ?? `#${participants.indexOf(namesake) + 1}`,
      ]);
    }),
  );
};
