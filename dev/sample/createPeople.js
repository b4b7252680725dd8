// The lists of family and given names have coprime lengths, so 500 combinations are all distinct.
const pickWord = (words, index) => {
  const list = words.split(' ');
  return list[index % list.length];
};

/** Returns `count` invented people for the sample `texts` of one language. */
export const createPeople = (texts, count) =>
  Array.from({ length: count }, (_, index) => {
    const combineNames = (familyNames, givenNames) =>
      texts.nameFormat
        .replace('FAMILY', pickWord(familyNames, index))
        .replace('GIVEN', pickWord(givenNames, index));
    return {
      personId: `sample-person-${index}`,
      name: combineNames(texts.familyNames, texts.givenNames),
      reading: texts.familyReadings && combineNames(texts.familyReadings, texts.givenReadings),
      phone: `090-0000-${String(index).padStart(4, '0')}`,
      email: `player${index + 1}@example.com`,
      handicap: (((index * 137 + 150) % 380) - 20) / 10,
      attendance: 'attending',
      needsPickup: index % 8 === 6,
      pickupArea: texts.areas[Math.floor(index / 4) % texts.areas.length],
    };
  });
