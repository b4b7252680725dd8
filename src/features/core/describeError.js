import RefusalError from '../../domain/rules/RefusalError';

/** Returns the translation of a RefusalError, or of `fallbackKey` for any other `error`. */
export const describeError = (t, error, fallbackKey) =>
  error instanceof RefusalError ? t(`refusal.${error.code}`, error.parameters) : t(fallbackKey);
