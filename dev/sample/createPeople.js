// The lists of family and given names have coprime lengths, so 500 combinations are all distinct.
const pickWord = (words, index) => {
  const list = words.split(' ');
  return list[index % list.length];
};

export const isPlayer = ({ attendance, participation }) =>
  attendance === 'attending' && participation !== 'party_only';

/** Returns `count` invented people for the `sample` of one language. */
export const createPeople = (sample, count) =>
  Array.from({ length: count }, (_, index) => {
    const combineNames = (familyNames, givenNames) =>
      sample.nameFormat
        .replace('FAMILY', pickWord(familyNames, index))
        .replace('GIVEN', pickWord(givenNames, index));
    const { name: fieldName, values: fieldValues } = sample.customField;
    return {
      personId: `sample-person-${index}`,
      name: combineNames(sample.familyNames, sample.givenNames),
      reading: sample.familyReadings && combineNames(sample.familyReadings, sample.givenReadings),
      phone: `${sample.phonePrefix}${String(index).padStart(3, '0')}`,
      email: `player${index + 1}@example.com`,
      handicap: (((index * 137 + 150) % 380) - 20) / 10,
      attendance: 'attending',
      needsPickup: index % 8 === 6,
      pickupArea: sample.areas[Math.floor(index / 4) % sample.areas.length],
      customEntries: [[fieldName, fieldValues[index % fieldValues.length]]],
    };
  });
