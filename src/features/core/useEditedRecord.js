import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';

/**
 * Returns the record of `selectRecords` that the route parameter `id` names, or undefined on a form
 * for a new record. It is read once, so it stays available if an Undo deletes it meanwhile.
 */
export const useEditedRecord = selectRecords => {
  const { params } = useRoute();
  const store = useStore();
  const [record] = useState(() =>
    selectRecords(store.getState()).find(({ id }) => id === params?.id),
  );
  return record;
};
