import { DRIVER } from './traversalData';

const NEWCOMER = 'Maximilian Featherstonehaugh';

export const messageTraversal = {
  seed: ({ write, getId }) => {
    write('saveSentSnapshot');
    write('setAttendance', { ids: [getId(DRIVER)], attendance: 'declined' });
    write('addParticipants', { valuesList: [{ name: NEWCOMER, attendance: 'attending' }] });
  },
  listSteps: t => [
    ['Message', t('hub.message')],
    ['MessageTemplate', t('message.template.edit')],
    ['change notice', t('common.cancel'), t('common.back'), t('hub.unsentChanges')],
    ['details for a newcomer', t('message.newcomer.send', { name: NEWCOMER })],
    ['question about a copied message', t('common.copy')],
  ],
};
