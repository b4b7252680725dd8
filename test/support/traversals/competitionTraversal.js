import { createBackupText } from '../backupFixtures';
import { DRIVER, LONG_COMPETITION, LONG_TEXT } from './traversalData';

const createChangedBackup = database =>
  createBackupText(database, file => {
    file.competitions.at(-1).competition.feeAmount = 0;
  });

export const competitionTraversal = {
  seed: ({ write, getId }) => {
    write('setOwnFees', { ids: [getId(DRIVER)], values: { amount: 0 } });
    write('saveRunSheetItem', {
      values: { time: '07:00', title: LONG_TEXT, place: LONG_TEXT, ownerName: DRIVER },
    });
    write('saveTask', { values: { title: LONG_TEXT, dueDate: '2027-05-01' } });
  },
  listSteps: (t, database) => [
    ['print menu', t('hub.print')],
    ['EditCompetition', t('common.close'), t('competition.editTitle')],
    [
      'dependents panel',
      t('common.clearField', { field: t('competition.firstTeeTime') }),
      t('common.save'),
    ],
    [
      'DuplicateCompetition',
      t('common.close'),
      t('common.cancel'),
      t('common.discard'),
      t('common.menu'),
      t('competition.duplicate'),
    ],
    ['Handover', t('common.cancel'), t('common.menu'), t('backup.handOver')],
    ['RunSheet', t('common.back'), t('hub.runSheet')],
    ['RunSheetItemForm', t('runSheet.add')],
    ['Tasks', t('common.cancel'), t('common.back'), t('hub.tasks')],
    ['task menu', t('common.menu')],
    ['TaskForm', t('common.close'), t('task.add')],
    ['CompetitionList', t('common.cancel'), t('common.back'), t('common.back')],
    ['NewCompetition', t('competition.newTitle'), t('common.moreDetails'), t('common.save')],
    ['competition menu', t('common.cancel'), t('common.menuFor', { name: LONG_COMPETITION })],
    ['delete dialog', t('common.delete')],
    ['Settings', t('common.cancel'), t('common.settings')],
    ['delete all dialog', t('settings.deleteAll')],
    ['Restore', t('common.cancel'), t('backup.restore')],
    ['ImportBackup', { clipboardText: createChangedBackup(database) }, t('backup.paste')],
    [
      'replace dialog',
      t('backup.resolutionFor', { name: LONG_COMPETITION, label: t('backup.resolutions.replace') }),
      t('backup.importCount', { count: 1 }),
    ],
  ],
};
