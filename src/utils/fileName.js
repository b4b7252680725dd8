/** At four bytes a code point, this stays under the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 55;

/** Keeps letters and digits, and replaces each run of anything else with an underscore. */
export const toFileBaseName = text =>
  Array.from(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, '_'))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^_|_$/g, '');
