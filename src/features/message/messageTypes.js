import { isAttending, owesReply } from '../../domain/participants/attendance';

/**
 * For each message type: the `optionalSections` that the organiser can switch off, the
 * `fixedSections` that follow them, and `isRecipient(participant, source)`, where `source` is the
 * result of selectMessageSource.
 */
export const MESSAGE_DEFINITIONS = {
  final_details: {
    icon: 'email-outline',
    optionalSections: ['details', 'groups', 'headCounts', 'cars', 'fee', 'notes'],
    fixedSections: [],
    isRecipient: isAttending,
  },
  invitation: {
    icon: 'email-plus-outline',
    optionalSections: ['details', 'fee', 'notes'],
    fixedSections: ['replyDeadline'],
    isRecipient: ({ attendance }) => attendance !== 'declined',
  },
  reminder: {
    icon: 'bell-outline',
    optionalSections: [],
    fixedSections: ['details', 'replyDeadline'],
    isRecipient: owesReply,
  },
  change_notice: {
    icon: 'swap-horizontal',
    optionalSections: [],
    fixedSections: ['changes'],
    isRecipient: ({ personId }, { unsentChanges }) =>
      unsentChanges?.affectedPersonIds.has(personId),
  },
  thanks: {
    icon: 'trophy-outline',
    optionalSections: [],
    fixedSections: ['winners'],
    isRecipient: (participant, { prizes }) =>
      isAttending(participant) || prizes.some(prize => prize.winnerIds.includes(participant.id)),
  },
};

export const listRecipients = (source, messageType) =>
  source.participants.filter(participant =>
    MESSAGE_DEFINITIONS[messageType].isRecipient(participant, source),
  );
