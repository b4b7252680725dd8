import { DRIVER } from './traversalData';

export const participantTraversal = {
  listSteps: t => [
    ['Participants', t('hub.participants')],
    ['ParticipantForm', DRIVER],
    ['BulkAttendance', t('common.cancel'), t('common.menu'), t('participant.bulkAttendance')],
    ['EarlierPeople', t('common.cancel'), t('common.menu'), t('roster.addFromPast')],
    ['Undo toast', t('common.cancel'), t('common.menuFor', { name: DRIVER }), t('common.delete')],
  ],
};
