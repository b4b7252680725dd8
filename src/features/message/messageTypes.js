import { owesMoney } from '../../domain/accounts/fees';
import { isAttending, owesReply } from '../../domain/participants/attendance';
import { OPTIONAL_SECTIONS } from '../../domain/records/hiddenSection';
import { MESSAGE_TYPES } from '../../domain/records/messageTemplate';

/**
 * For each message type: the `optionalSections` that the organiser can switch off, the
 * `fixedSections` that follow them, and `isRecipient(participant, source)`, where `source` is the
 * result of selectMessageSource. Each recipient of personal_details gets a message of their own.
 */
export const MESSAGE_DEFINITIONS = {
  final_details: {
    icon: 'email-outline',
    optionalSections: OPTIONAL_SECTIONS,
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
  payment_reminder: {
    icon: 'email-alert-outline',
    optionalSections: ['details', 'fee', 'notes'],
    fixedSections: ['feeExceptions'],
    isRecipient: ({ id }, { feeStatusesById }) => owesMoney(feeStatusesById.get(id)),
    isHiddenWithoutRecipients: true,
  },
  change_notice: {
    icon: 'swap-horizontal',
    optionalSections: [],
    fixedSections: ['changes'],
    isRecipient: ({ personId }, { sendStatus: { changes, newcomerIds } }) =>
      changes?.affectedPersonIds.has(personId) && !newcomerIds.includes(personId),
  },
  personal_details: {
    icon: 'account-arrow-right-outline',
    optionalSections: OPTIONAL_SECTIONS,
    fixedSections: [],
    isRecipient: ({ personId }, { sendStatus }) =>
      sendStatus.uninformedPlayers.some(player => player.personId === personId),
  },
  thanks: {
    icon: 'trophy-outline',
    optionalSections: [],
    fixedSections: ['winners'],
    isRecipient: (participant, { prizes }) =>
      isAttending(participant) || prizes.some(prize => prize.winnerIds.includes(participant.id)),
  },
};

export const asksForReply = messageType =>
  MESSAGE_DEFINITIONS[messageType].fixedSections.includes('replyDeadline');

export const listRecipients = (source, messageType) =>
  source.participants.filter(participant =>
    MESSAGE_DEFINITIONS[messageType].isRecipient(participant, source),
  );

export const listOfferedTypes = source =>
  MESSAGE_TYPES.filter(
    type =>
      !MESSAGE_DEFINITIONS[type].isHiddenWithoutRecipients ||
      listRecipients(source, type).length > 0,
  );
