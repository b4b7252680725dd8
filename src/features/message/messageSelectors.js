import { createSelector } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object/pick';
import { listFeeStatuses } from '../../domain/accounts/fees';
import { listPlayersNeedingSeat } from '../../domain/cars/seatDemand';
import { getSendStatus } from '../../domain/messages/sendStatus';
import { buildSnapshot } from '../../domain/messages/sentSnapshot';
import { isOutdated, parseVersion } from '../../domain/messages/sentVersions';
import { buildPrizeViews } from '../../domain/prizes/prizes';
import { TRACKED_MESSAGE_TYPES } from '../../domain/records/sentSnapshot';
import { indexBy } from '../../utils/collections';
import { createListSelector } from '../core/createListSelector';
import {
  selectCarViews,
  selectCompetitionData,
  selectGroupViews,
  selectUngroupedPlayers,
  selectUnseatedPlayers,
} from '../core/selectors';

export const selectMessageTemplates = state => selectCompetitionData(state).messageTemplates;

const selectVersions = createSelector(
  [state => selectCompetitionData(state).sentSnapshots],
  records => records.map(parseVersion),
);

/** Null until there is a version to compare it with. */
const selectCurrentSnapshot = createSelector([selectCompetitionData], data =>
  data.sentSnapshots.length > 0 ? buildSnapshot(data) : null,
);

const NOTHING_SENT = {
  announcedSections: [],
  newcomerIds: [],
  uninformedPlayers: [],
  changes: null,
};

/** The result of getSendStatus. */
export const selectSendStatus = createSelector(
  [selectVersions, selectCurrentSnapshot],
  (versions, current) => (current ? getSendStatus(versions, current) : NOTHING_SENT),
);

/** The result of compareSnapshots. Null when nothing has been sent, or nothing has changed since. */
export const selectUnsentChanges = state => selectSendStatus(state).changes;

export const selectHasUnsentChanges = state =>
  selectUnsentChanges(state) !== null || selectSendStatus(state).uninformedPlayers.length > 0;

export const selectHasUnannouncedGroups = state => {
  const { announcedSections } = selectSendStatus(state);
  return (
    announcedSections.length > 0 &&
    !announcedSections.includes('groups') &&
    selectCompetitionData(state).groupMembers.length > 0
  );
};

/** The versions that await "Mark as sent" or "Not sent", oldest first, each with `isOutdated`. */
export const selectUnconfirmedVersions = createListSelector(
  [selectVersions, selectCurrentSnapshot],
  (versions, current) =>
    versions
      .filter(version => !version.isConfirmed)
      .map(version => ({
        ...pick(version, ['id', 'messageType', 'channel', 'sentAt']),
        recipientName: version.playersByPersonId.get(version.recipientPersonId)?.name,
        isOutdated: isOutdated(version, current),
      })),
);

/** The version to ask about first: marking it as sent also settles the ones that it replaces. */
export const selectLatestUnconfirmedVersion = state => selectUnconfirmedVersions(state).at(-1);

/** selectLatestUnconfirmedVersion, for the screen of a `messageType` whose versions are kept. */
export const selectVersionToConfirm = (state, messageType) =>
  TRACKED_MESSAGE_TYPES.includes(messageType) ? selectLatestUnconfirmedVersion(state) : undefined;

/** Everything that messages and their recipients are derived from. */
export const selectMessageSource = createSelector(
  [
    selectCompetitionData,
    selectGroupViews,
    selectUngroupedPlayers,
    selectCarViews,
    selectUnseatedPlayers,
    selectSendStatus,
  ],
  (data, groups, ungroupedPlayers, cars, unseatedPlayers, sendStatus) => ({
    competition: data.competition,
    participants: data.participants,
    templates: data.messageTemplates,
    hiddenSections: data.hiddenSections,
    groups,
    ungroupedPlayers,
    cars,
    playersNeedingSeat: listPlayersNeedingSeat(cars, unseatedPlayers),
    prizes: buildPrizeViews(data),
    feeStatusesById: indexBy(listFeeStatuses(data), 'id'),
    sendStatus,
  }),
);
