import { upgradeRecords, upgradeSnapshots } from './upgradeRecords';

const upgradeParticipant = participant =>
  participant.needsPickup === true ? { ...participant, travelsIndependently: false } : participant;

const upgradeContent = content => ({
  ...content,
  players: content.players.map(player => ({ ...player, pickupPlace: null, pickupTime: null })),
});

export const addPickups = data => ({
  ...data,
  participants: upgradeRecords(data.participants, upgradeParticipant),
  sentSnapshots: upgradeSnapshots(data.sentSnapshots, upgradeContent),
});
