import { isWaiting } from './attendance';

export const listWaitingPeople = participants =>
  participants.filter(isWaiting).sort((first, second) => first.waitingOrder - second.waitingOrder);
