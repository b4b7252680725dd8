import { DRIVER } from './traversalData';

export const messageTraversal = {
  seed: ({ write, getId }) => {
    write('saveSentSnapshot');
    write('setAttendance', { ids: [getId(DRIVER)], attendance: 'declined' });
  },
  listSteps: t => [
    ['Message', t('hub.message')],
    ['MessageTemplate', t('message.template.edit')],
    ['change notice', t('common.cancel'), t('common.back'), t('hub.unsentChanges')],
  ],
};
