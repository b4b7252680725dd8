import { upgradeSnapshots } from './upgradeRecords';

const upgradeContent = content => ({
  ...content,
  details: { ...content.details, golfOnlyFeeAmount: null, partyOnlyFeeAmount: null },
  players: content.players.map(player => ({ ...player, participation: 'golf_and_party' })),
});

export const addGuestList = data => ({
  ...data,
  customFields: [],
  sentSnapshots: upgradeSnapshots(data.sentSnapshots, upgradeContent),
});
