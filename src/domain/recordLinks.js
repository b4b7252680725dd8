const LINKS = {
  groupMembers: { participantId: 'participants', groupId: 'groups' },
  pairRules: { firstParticipantId: 'participants', secondParticipantId: 'participants' },
  cars: { driverParticipantId: 'participants' },
  carPassengers: { participantId: 'participants', carId: 'cars' },
  prizes: { winnerParticipantId: 'participants' },
  payments: { participantId: 'participants' },
};

/** Returns `[field, targetCollection]` for each field of `collection` that holds a record's id. */
export const listLinks = collection => Object.entries(LINKS[collection] ?? {});

export const getRulePair = rule => [rule.firstParticipantId, rule.secondParticipantId];
