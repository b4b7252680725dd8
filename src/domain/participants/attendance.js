export const isAttending = participant => participant.attendance === 'attending';
