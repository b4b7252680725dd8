import { toSearchKey } from './text';

/** Keeps the items for which one of the texts from `getTexts(item)` contains `query`. */
export const filterByQuery = (items, query, getTexts) => {
  const queryKey = toSearchKey(query);
  if (queryKey === '') {
    return items;
  }
  return items.filter(item =>
    getTexts(item).some(text => text && toSearchKey(text).includes(queryKey)),
  );
};
