import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { createNamesakeFinder } from '../../domain/participants/personSearch';
import { useLocale } from '../../i18n/locale';
import { joinLines } from '../../utils/plainText';
import { joinDetails } from '../core/labels';
import {
  selectNamesakeDetail,
  toParticipantOptionWithAttendance,
} from '../core/participantOptions';
import { selectParticipants } from '../core/selectors';

/**
 * Returns an async function that asks, when a `name` is already on the list, who is meant. It
 * resolves to `{ participant }`, without one for a new person, or to null when the dialog is dismissed.
 */
export const useNamesakeQuestion = () => {
  const { t } = useLocale();
  const store = useStore();
  const { showDialog } = useOverlay();

  return async name => {
    const state = store.getState();
    const namesakes = createNamesakeFinder(selectParticipants(state))(name);
    if (namesakes.length === 0) {
      return {};
    }

    const describeNamesake = participant =>
      joinDetails(
        participant.name,
        toParticipantOptionWithAttendance(t, state, participant).detail,
      );
    const getUseLabel = participant =>
      namesakes.length === 1
        ? t('participant.useListed')
        : t('participant.useNamed', {
            name: joinDetails(participant.name, selectNamesakeDetail(state, participant.id)),
          });

    return showDialog({
      title: t('participant.alreadyListed'),
      message: joinLines(...namesakes.map(describeNamesake), t('participant.alreadyListedHint')),
      choices: [
        { value: {}, label: t('participant.addNamesake'), variant: 'secondary' },
        ...namesakes.map(participant => ({
          value: { participant },
          label: getUseLabel(participant),
        })),
      ],
    });
  };
};
