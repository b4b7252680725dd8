import { partition } from 'es-toolkit/array';
import { isWaiting } from '../../domain/participants/attendance';
import { WAITING_VALUES } from './participantFilters';
import { setWaiting } from './participantThunks';

/** Returns the menu items that put `people` on the waiting list, in their order, or take them off it. */
export const listWaitingListItems = (t, people, runWrite) => {
  const [waitingIds, otherIds] = partition(people, isWaiting).map(part => part.map(({ id }) => id));

  return [
    otherIds.length > 0 && {
      icon: 'account-clock-outline',
      label: t('participant.addToWaitingList'),
      onPress: () => runWrite(setWaiting({ ids: otherIds, values: WAITING_VALUES })),
    },
    waitingIds.length > 0 && {
      icon: 'account-minus-outline',
      label: t('participant.removeFromWaitingList'),
      onPress: () => runWrite(setWaiting({ ids: waitingIds, values: { isWaiting: false } })),
    },
  ];
};
