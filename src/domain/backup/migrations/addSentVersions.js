import { upgradeRecords, upgradeSnapshots } from './upgradeRecords';

const upgradeContent = content => ({
  ...content,
  sections: ['details', 'groups', 'headCounts', 'cars', 'fee', 'notes', 'signature'],
  newcomerIds: [],
});

/** A format 1 snapshot is confirmed final details, and takes the id of its competition. */
export const addSentVersions = data => ({
  ...data,
  hiddenSections: [],
  sentSnapshots: upgradeRecords(upgradeSnapshots(data.sentSnapshots, upgradeContent), snapshot => ({
    ...snapshot,
    id: data.competition.id,
    messageType: 'final_details',
    isConfirmed: true,
    sortOrder: 1,
  })),
});
