import { getLocale } from '../../i18n/locale';
import { shareText } from '../core/deviceActions';
import { selectCarViews, selectCompetition } from '../core/selectors';
import { composeCarMessage } from './compose/composeCarMessage';

export const shareCarMessage =
  carId =>
  (dispatch, getState, { i18n }) => {
    const car = selectCarViews(getState()).find(({ id }) => id === carId);
    return dispatch(
      shareText(composeCarMessage(getLocale(i18n), selectCompetition(getState()), car)),
    );
  };
