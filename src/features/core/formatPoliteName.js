const JAPANESE_HONORIFIC = /(様|さま|さん|殿|御中|先生)$/;

/** Adds the honorific of outgoing text to `name`, unless it was typed with one. */
export const formatPoliteName = (t, name) =>
  JAPANESE_HONORIFIC.test(name) ? name : t('message.text.politeName', { name });
