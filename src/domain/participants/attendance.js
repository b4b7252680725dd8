/** Whether `participant` comes at all, and so has messages, a fee, a seat and a check-in row. */
export const isAttending = participant => participant.attendance === 'attending';

export const hasDeclined = participant => participant.attendance === 'declined';

/** For people who are known to attend, such as those of a sent snapshot. */
export const includesGolf = ({ participation }) => participation !== 'party_only';

/** Whether `participant` is a player: only players are in groups and count for playerLimit. */
export const playsGolf = participant => isAttending(participant) && includesGolf(participant);

const joinsParty = participant =>
  isAttending(participant) && participant.participation !== 'golf_only';

export const isPartyOnly = participant => isAttending(participant) && !playsGolf(participant);

export const joinsOnePart = participant => playsGolf(participant) !== joinsParty(participant);

export const isWaiting = participant => Number.isInteger(participant.waitingOrder);

/** Someone on the waiting list is undecided too, but has replied. */
export const owesReply = participant =>
  participant.attendance === 'undecided' && !isWaiting(participant);

/** Returns the values that make `participant` a player. */
export const getPlayerValues = ({ participation }) => ({
  attendance: 'attending',
  participation: participation === 'party_only' ? 'golf_and_party' : participation,
});

/** Returns the head counts. `partyCount` is null while everyone attending joins both parts. */
export const countAttendees = participants => ({
  playerCount: participants.filter(playsGolf).length,
  partyCount: participants.some(joinsOnePart) ? participants.filter(joinsParty).length : null,
});
