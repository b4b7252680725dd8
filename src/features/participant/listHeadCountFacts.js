import { describeHeadCounts } from '../core/labels';

/** Returns `{ icon, text }` for playerLimit and `counts.partyCount`, unless they are null. */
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
