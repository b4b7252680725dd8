// Paths through every screen, which the accessibility test and the layout test both follow.
import { createI18n } from '../../../src/i18n/createI18n';
import { accountsTraversal } from './accountsTraversal';
import { carTraversal } from './carTraversal';
import { competitionTraversal } from './competitionTraversal';
import { groupTraversal } from './groupTraversal';
import { messageTraversal } from './messageTraversal';
import { participantTraversal } from './participantTraversal';
import { prizeTraversal } from './prizeTraversal';
import { rosterTraversal } from './rosterTraversal';
import { LONG_COMPETITION } from './traversalData';

/**
 * Each has `listSteps(t, database)`, and optionally `seed(database)`. It starts on the hub. A step
 * is `[viewName, ...actions]`, where a screen's `viewName` is its route name, and an action is the
 * name of a control to press or `{ clipboardText }`.
 */
export const TRAVERSALS = {
  competition: competitionTraversal,
  participant: participantTraversal,
  roster: rosterTraversal,
  group: groupTraversal,
  car: carTraversal,
  prize: prizeTraversal,
  message: messageTraversal,
  accounts: accountsTraversal,
};

export const listTraversalSteps = (traversal, database, language) => [
  ['Hub', LONG_COMPETITION],
  ...traversal.listSteps(createI18n().getFixedT(language), database),
];
