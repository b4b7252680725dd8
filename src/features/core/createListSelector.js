import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { reuseUnchangedItems } from '../../utils/collections';

/**
 * createSelector for a list of derived items, each with an `id`. An item whose content is
 * unchanged keeps its object identity, so its memoised row does not render again.
 */
export const createListSelector = (inputSelectors, buildItems) => {
  let items = [];
  return createSelector(
    inputSelectors,
    (...inputs) => {
      items = reuseUnchangedItems(items, buildItems(...inputs), 'id');
      return items;
    },
    // An older cached result would not share its items with the latest one.
    { memoize: lruMemoize },
  );
};
