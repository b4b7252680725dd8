import Refusal from '../../domain/Refusal';

/** Returns the translation of a Refusal, or of `fallbackKey` for any other `error`. */
export const describeError = (t, error, fallbackKey) =>
  error instanceof Refusal ? t(`refusal.${error.code}`, error.parameters) : t(fallbackKey);
