import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

/** Returns a function that dispatches a write thunk and, once it is saved, closes `screenCount` screens. */
export const useSaveAndReturn = (screenCount = 1) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return writeThunk => {
    if (dispatch(writeThunk).isSaved) {
      navigation.pop(screenCount);
    }
  };
};
