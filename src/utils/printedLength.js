export const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7ff\uf900-\uff60]/g;

/** Returns the length of `text` in half-width characters, as an estimate of its printed width. */
export const getPrintedLength = text => text.replace(FULL_WIDTH_CHARACTER, 'xx').length;
