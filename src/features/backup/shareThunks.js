import { lightFormat } from 'date-fns/lightFormat';
import { fromUint8Array } from 'js-base64';
import { createBackupWriter } from '../../domain/backup/backupFile';
import { toDateString } from '../../utils/dateTime';
import { toFileBaseName } from '../../utils/fileName';
import { runSteps, runWithProgress } from '../core/progressSlice';
import { saveSettings } from '../core/settingsSlice';
import { showErrorToast } from '../core/toastSlice';

/** The time keeps the files of one day apart, such as the parts of a large backup. */
const createBaseName = (title, now) =>
  `${toFileBaseName(title)}_${lightFormat(now, 'yyyy-MM-dd_HHmmss')}.fairday`;

/** Resolves to the file's content in Base64, or to null after Cancel. */
const createFileContent =
  (competitionIds, createdOn) =>
  async (dispatch, _getState, { repository }) => {
    const writer = createBackupWriter(createdOn);
    const steps = competitionIds.map(
      competitionId => () =>
        writer.addCompetition(repository.getCompetitionData({ competitionId })),
    );
    return (await dispatch(runSteps(steps))) ? fromUint8Array(writer.getBytes()) : null;
  };

/**
 * Shares one file that holds `competitionIds`, and whose name starts with `title`. Resolves to
 * "shared" when the share dialog has opened, and otherwise to "cancelled", "tooLarge" or "failed".
 */
export const shareBackup =
  ({ competitionIds, title }) =>
  async (dispatch, _getState, { services, i18n }) => {
    const now = new Date();
    try {
      const base64 = await dispatch(
        runWithProgress(
          i18n.t('backup.creating'),
          createFileContent(competitionIds, toDateString(now)),
        ),
      );
      if (base64 === null) {
        return 'cancelled';
      }
      await services.sharing.shareFile({
        baseName: createBaseName(title, now),
        extension: 'json',
        mimeType: 'application/json',
        base64,
      });
      return 'shared';
    } catch (error) {
      if (error?.code === 'BACKUP_TOO_LARGE') {
        return 'tooLarge';
      }
      dispatch(showErrorToast('shareBackup', error, 'backup.couldNotShare'));
      return 'failed';
    }
  };

/** shareBackup for every competition. It records the date, which Settings shows. */
export const shareFullBackup =
  competitionIds =>
  async (dispatch, _getState, { i18n }) => {
    const outcome = await dispatch(
      shareBackup({ competitionIds, title: i18n.t('backup.fileTitles.full') }),
    );
    if (outcome === 'shared') {
      await dispatch(saveSettings({ lastBackupDate: toDateString(new Date()) }));
    }
    return outcome;
  };
