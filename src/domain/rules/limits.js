export const GROUP_CAPACITY = 4;
/** A smaller group is allowed, but "Even out" repairs it. */
export const MIN_GROUP_SIZE = 3;
export const MAX_CAR_CAPACITY = 9;
export const MAX_TEE_INTERVAL_MIN = 30;

/** The maximum number of records of one type, such as participants, in one competition. */
export const MAX_RECORD_COUNT = 500;
export const MAX_CUSTOM_FIELD_COUNT = 20;

export const MIN_HANDICAP = -10;
export const MAX_HANDICAP = 54;
/** In minor units. */
export const MAX_AMOUNT = 99999999;

// Lengths are counted in code points.
export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_CUSTOM_FIELD_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;
export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
