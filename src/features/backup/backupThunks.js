import { fromUint8Array } from 'js-base64';
import {
  assertBackupSize,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup/backupFile';
import RefusalError from '../../domain/rules/RefusalError';
import { toDateString } from '../../utils/dateTime';
import { createWriteThunk } from '../core/createWriteThunk';
import { clearToasts, showErrorToast, showToast } from '../core/toastSlice';

// A shared file stays in the app's cache. With a fixed name, each backup overwrites the last.
const BACKUP_FILE = { baseName: 'backup.fairday', extension: 'json', mimeType: 'application/json' };

/** Shares one file that holds `competitionIds`, unless it resolves with `isTooLarge`. */
export const shareBackup =
  competitionIds =>
  async (dispatch, _getState, { repository, services }) => {
    try {
      const bytes = serializeBackup({
        createdOn: toDateString(new Date()),
        competitions: repository.exportCompetitions({ competitionIds }),
      });
      if (bytes === null) {
        return { isTooLarge: true };
      }
      await services.sharing.shareFile({ ...BACKUP_FILE, base64: fromUint8Array(bytes) });
    } catch (error) {
      dispatch(showErrorToast('shareBackup', error, 'backup.couldNotShare'));
    }
    return { isTooLarge: false };
  };

const readSourceText = async (source, { clipboard, readLocalFile }) => {
  if (source.type === 'clipboard') {
    return clipboard.readText();
  }
  const { byteCount, text } = await readLocalFile(source.url, MAX_BACKUP_BYTES);
  assertBackupSize(byteCount);
  if (text === null) {
    // A file that ends inside a character is not valid UTF-8.
    throw new RefusalError('BACKUP_TRUNCATED');
  }
  return text;
};

/**
 * Resolves to the backup in `source`, with the `statuses` of its competitions, and writes nothing.
 * `source` is `{ type: 'file', url }` or `{ type: 'clipboard' }`.
 */
export const readBackup =
  source =>
  async (_dispatch, _getState, { repository, services }) => {
    const { createdOn, competitions } = parseBackup(await readSourceText(source, services));
    return { createdOn, competitions, statuses: repository.listImportStatuses({ competitions }) };
  };

const importCompetitions = createWriteThunk('importCompetitions');

/** Returns whether the import was saved. */
export const importBackup =
  ({ competitions, resolutions }) =>
  (dispatch, _getState, { i18n }) => {
    const { isSaved, result: count } = dispatch(importCompetitions({ competitions, resolutions }));
    if (isSaved) {
      // A pending Undo would put records of a replaced competition into its replacement.
      dispatch(clearToasts());
      dispatch(showToast(i18n.t('backup.imported', { count }), { isForNextScreen: true }));
    }
    return isSaved;
  };
