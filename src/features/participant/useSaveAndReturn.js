import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';

/** Returns a function that dispatches a write thunk and, once it is saved, shows Participants. */
export const useSaveAndReturn = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  // Guards against the second tap of a double tap.
  const isSavedRef = useRef(false);

  return writeThunk => {
    if (!isSavedRef.current && dispatch(writeThunk).isSaved) {
      isSavedRef.current = true;
      navigation.popTo('Participants');
    }
  };
};
