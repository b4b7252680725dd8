import { describeHandicap, joinDetails } from '../core/labels';

/** Returns one line with the details that tell people apart. Any of them can be absent. */
export const describePerson = (t, { reading, phone, email, handicap = null }) =>
  joinDetails(reading, describeHandicap(t, { handicap }), phone, email);

export const describePickupDetails = (t, { needsPickup, travelsIndependently, pickupArea }) =>
  joinDetails(
    needsPickup && t('participant.needsPickup'),
    travelsIndependently && t('participant.travelsIndependently'),
    pickupArea,
  );

export const describeLink = (t, earlierPerson) =>
  t('participant.samePerson', { competition: earlierPerson.competitionName });
