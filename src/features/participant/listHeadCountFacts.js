import { describeHeadCounts } from '../core/labels';

/** Returns `{ icon, text }` for the places and for the party, if in use. `counts` is from countAttendees. */
export const listHeadCountFacts = (t, { playerLimit }, counts) =>
  [
    {
      icon: 'account-group-outline',
      text:
        playerLimit &&
        t('participant.places', { playerCount: counts.playerCount, count: playerLimit }),
    },
    { icon: 'silverware-fork-knife', text: describeHeadCounts(t, counts) },
  ].filter(fact => fact.text);
