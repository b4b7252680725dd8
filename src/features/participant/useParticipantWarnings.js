import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { getPlayerValues } from '../../domain/participants/attendance';
import { findPromotion } from '../../domain/participants/findPromotion';
import { useLocale } from '../../i18n/locale';
import { selectCompetition, selectCompetitionData, selectHeadCounts } from '../core/selectors';
import { replaceParticipant } from '../replacement/replacementThunks';
import { promoteWaitingPerson } from './participantThunks';

const selectPromotion = createSelector([selectCompetitionData], findPromotion);

const selectExcessPlayerCount = state =>
  Math.max(
    0,
    selectHeadCounts(state).playerCount - (selectCompetition(state)?.playerLimit ?? Infinity),
  );

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useParticipantWarnings = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const excessCount = useSelector(selectExcessPlayerCount);
  const promotion = useSelector(selectPromotion, shallowEqual);

  const applyPromotion = ({ nextPerson, withdrawnPlayer }) =>
    dispatch(
      withdrawnPlayer
        ? replaceParticipant({ id: withdrawnPlayer.id, substituteId: nextPerson.id })
        : promoteWaitingPerson({ ids: [nextPerson.id], values: getPlayerValues(nextPerson) }),
    );

  return [
    excessCount > 0 && {
      id: 'overPlayerLimit',
      text: t('participant.overLimit', { count: excessCount }),
      actionLabel: t('participant.review'),
      onPress: () => navigate('Participants'),
    },
    promotion && {
      id: 'promotion',
      text: t('participant.freePlace', { name: promotion.nextPerson.name }),
      actionLabel: t('participant.givePlace'),
      onPress: () => applyPromotion(promotion),
    },
  ].filter(Boolean);
};
