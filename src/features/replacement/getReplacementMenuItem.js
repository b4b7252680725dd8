import { findVacancy, listSubstitutes } from '../../domain/participants/replacement';
import { toParticipantOptionWithAttendance } from '../core/participantOptions';
import { selectCompetitionData } from '../core/selectors';
import { replaceParticipant } from './replacementThunks';

/** Returns the menu item "Replace with…", or null when `participant` has nothing to hand over. */
export const getReplacementMenuItem = ({ id, name }, { store, t, navigation, showMenu }) => {
  const data = selectCompetitionData(store.getState());
  const { group, car } = findVacancy(data, id);
  if (!group && !car) {
    return null;
  }

  const showSubstitutes = () =>
    showMenu({
      title: t('replacement.title', { name }),
      items: [
        {
          icon: 'account-plus-outline',
          label: t('replacement.newParticipant'),
          onPress: () => navigation.navigate('ParticipantForm', { replacedId: id }),
        },
        ...listSubstitutes(data, id).map(substitute => ({
          ...toParticipantOptionWithAttendance(t, store.getState(), substitute),
          onPress: () => store.dispatch(replaceParticipant({ id, substituteId: substitute.id })),
        })),
      ],
    });

  return {
    icon: 'account-switch-outline',
    label: t('replacement.replaceWith'),
    detail: t('replacement.hint'),
    onPress: showSubstitutes,
  };
};
