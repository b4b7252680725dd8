import { object } from 'yup';
import { createBooleanField, createIntegerField, idField } from '../fields/fieldSchemas';
import { GROUP_CAPACITY } from '../rules/limits';

export const groupMemberTable = {
  name: 'groupMembers',
  key: 'participantId',
  order: ['groupId', 'slot'],
  schema: object({
    participantId: idField,
    groupId: idField,
    slot: createIntegerField(1, GROUP_CAPACITY).required(),
    isLocked: createBooleanField(),
  }),
  links: { participantId: 'participants', groupId: 'groups' },
  uniqueKeys: [['groupId', 'slot']],
};
