import RefusalError from '../../domain/rules/RefusalError';

/** Returns the translation of a RefusalError, or of `fallbackKey` for any other `error`. */
export const describeError = (t, error, fallbackKey) =>
  error instanceof RefusalError ? t(`refusal.${error.code}`, error.parameters) : t(fallbackKey);

/** SQLite's messages name tables and columns, and never a bound value. */
const isDatabaseError = error => error?.name === 'NitroSQLiteError';

const listStackFrames = error =>
  (error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));

/**
 * Reports `error` from `operationName` to `services.logError`, unless it is a refusal. Other
 * messages than SQLite's are left out, because they can quote a name, an address or a file.
 */
export const logUnexpectedError = (services, operationName, error) => {
  if (!(error instanceof RefusalError)) {
    services.logError({
      operationName,
      errorName: error?.name,
      message: isDatabaseError(error) ? error.message : undefined,
      stack: listStackFrames(error).join('\n'),
    });
  }
};
