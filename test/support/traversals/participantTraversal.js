import { ABSENTEE, DRIVER, LONG_COMPETITION, LONG_TEXT, UNASSIGNED } from './traversalData';

export const participantTraversal = {
  seed: ({ write, getId, updateDetails }) => {
    updateDetails({ playerLimit: 28, partyOnlyFeeAmount: 5000 });
    write('saveCustomField', {
      values: { name: LONG_TEXT, isShownOnRows: true, isOnPlayerList: true },
    });
    write('setParticipantValues', {
      ids: [getId(UNASSIGNED)],
      values: { participation: 'party_only', customEntries: [[LONG_TEXT, LONG_COMPETITION]] },
    });
    write('setParticipantValues', {
      ids: [getId(ABSENTEE)],
      values: { attendance: 'undecided', isWaiting: true },
    });
  },
  listSteps: t => [
    ['Participants', t('hub.participants')],
    ['ParticipantForm', DRIVER],
    ['ParticipantSelection', t('common.cancel'), t('common.menu'), t('participant.editSeveral')],
    ['Selection actions', t('common.selectAll'), t('participant.moreActions')],
    ['CustomValueForm', t('customField.setValue', { name: LONG_TEXT })],
    [
      'CustomFields',
      t('common.cancel'),
      t('common.cancel'),
      t('common.menu'),
      t('customField.title'),
    ],
    ['CustomFieldForm', LONG_TEXT],
    ['New custom field', t('common.cancel'), t('customField.add')],
    [
      'EarlierPeople',
      t('common.cancel'),
      t('common.back'),
      t('common.menu'),
      t('roster.addFromPast'),
    ],
    ['Undo toast', t('common.cancel'), t('common.menuFor', { name: DRIVER }), t('common.delete')],
  ],
};
