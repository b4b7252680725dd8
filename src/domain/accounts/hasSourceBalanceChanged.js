/**
 * Whether `source`, whose balance `competition` brought forward, now has a balance that the
 * organiser has neither taken over nor declined. Amounts in two currencies are never compared.
 */
export const hasSourceBalanceChanged = (competition, source) =>
  source.currency === competition.currency &&
  source.balanceAmount !== competition.acknowledgedSourceBalance &&
  source.balanceAmount !== competition.broughtForwardAmount;
