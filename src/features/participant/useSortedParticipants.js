import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PARTICIPANT_ORDERS } from '../../domain/participants/participantOrder';
import { useLocale } from '../../i18n/locale';
import { selectCompetition, selectParticipants } from '../core/selectors';

/** Returns the participants in the order that the organiser chose for this competition. */
export const useSortedParticipants = () => {
  const { language } = useLocale();
  const participants = useSelector(selectParticipants);
  const { participantOrder } = useSelector(selectCompetition);

  return useMemo(
    () => PARTICIPANT_ORDERS[participantOrder](participants, language),
    [participantOrder, participants, language],
  );
};
