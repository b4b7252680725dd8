import { range } from 'es-toolkit/math';
import {
  assertBackupSize,
  createBackupReader,
  MAX_BACKUP_BYTES,
} from '../../domain/backup/backupFile';
import RefusalError from '../../domain/rules/RefusalError';
import { createWriteThunk } from '../core/createWriteThunk';
import { runSteps, runWithProgress } from '../core/progressSlice';
import { clearToasts, showToast } from '../core/toastSlice';

const readSourceText = async (source, { readLocalFile }) => {
  if (source.type === 'text') {
    return source.text;
  }
  const { byteCount, text } = await readLocalFile(source.url, MAX_BACKUP_BYTES);
  assertBackupSize(byteCount);
  if (text === null) {
    // A file that ends inside a character is not valid UTF-8.
    throw new RefusalError('BACKUP_TRUNCATED');
  }
  return text;
};

const checkBackup =
  source =>
  async (dispatch, _getState, { repository, services }) => {
    const reader = createBackupReader(await readSourceText(source, services));
    const indexes = range(reader.competitionCount);
    const competitions = [];
    const entries = [];
    const readSteps = indexes.map(index => () => competitions.push(reader.readCompetition(index)));
    // A comparison needs the ids of the whole file, so these steps follow all the others.
    const compareSteps = indexes.map(index => () => {
      const data = competitions[index];
      entries.push({
        id: data.competition.id,
        data,
        ...repository.compareWithStored({ data, competitions }),
      });
    });
    const isComplete = await dispatch(runSteps([...readSteps, ...compareSteps]));
    return isComplete ? { createdOn: reader.createdOn, entries } : null;
  };

/**
 * Resolves to the backup in `source`, or to null after Cancel, and writes nothing. `source` is
 * `{ type: 'file', url }` or `{ type: 'text', text }`. Each of the backup's `entries` has a
 * competition's `id` and `data`, and the result of the query compareWithStored.
 */
export const readBackup =
  source =>
  (dispatch, _getState, { i18n }) =>
    dispatch(runWithProgress(i18n.t('backup.reading'), checkBackup(source)));

const importCompetitions = createWriteThunk('importCompetitions');

/** Resolves to whether the import was saved. It is one transaction, so it has no Cancel. */
export const importBackup =
  ({ competitions, resolutions }) =>
  async (dispatch, _getState, { i18n }) => {
    const { isSaved, result: count } = await dispatch(
      runWithProgress(
        i18n.t('backup.importing'),
        importCompetitions({ competitions, resolutions }),
      ),
    );
    if (isSaved) {
      // A pending Undo would put records of a replaced competition into its replacement.
      dispatch(clearToasts());
      dispatch(showToast(i18n.t('backup.imported', { count }), { isForNextScreen: true }));
    }
    return isSaved;
  };
