import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit/array';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { listHiddenSections } from '../../domain/records/hiddenSection';
import { selectCompetitionData } from '../core/selectors';
import { setHiddenSections } from './messageThunks';

/** Returns a function that opens the final details with its argument, `sections`, switched on. */
export const useAnnounceSections = () => {
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const messageType = 'final_details';
  const hiddenSections = useSelector(
    state => listHiddenSections(selectCompetitionData(state), messageType),
    shallowEqual,
  );
  return sections => {
    dispatch(setHiddenSections({ messageType, sections: difference(hiddenSections, sections) }));
    navigate('Message', { messageType });
  };
};
