import { joinLines } from '../../utils/plainText';
import { createWriteThunk } from '../core/createWriteThunk';
import { getCarName, getGroupName, joinDetails } from '../core/labels';
import { selectCarViews, selectParticipantName } from '../core/selectors';

export const replaceParticipant = createWriteThunk('replaceParticipant', {
  isUndoable: true,
  getMessage: ({ t, parameters: { id, substituteId }, result: { group, car }, previousState }) => {
    const getName = participantId => selectParticipantName(previousState, participantId);
    // A substitute does not take over the driver role.
    const driverlessCar = selectCarViews(previousState).find(
      view => view.driverParticipantId === id,
    );
    return joinLines(
      joinDetails(
        t('replacement.done', { name: getName(id), substitute: getName(substituteId) }),
        group && getGroupName(t, group),
        car && getCarName(t, car),
      ),
      driverlessCar && t('car.driverless', { car: getCarName(t, driverlessCar) }),
    );
  },
});
