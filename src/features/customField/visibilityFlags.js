/** The fields of customFieldSchema that say where the values appear. */
export const VISIBILITY_FLAGS = [
  'isShownOnRows',
  'isOnPlayerList',
  'isOnPairingSheet',
  'isOnCheckInList',
];
