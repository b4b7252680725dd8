import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getLocale } from '../../i18n/locale';
import { selectCurrency } from './selectors';

/** The phone's `{ region, uses24HourClock }`, preloaded at start-up. */
const regionalFormatsSlice = createSlice({
  name: 'regionalFormats',
  initialState: {},
  reducers: {
    setRegionalFormats: (draft, { payload }) => Object.assign(draft, payload),
  },
});

export const refreshRegionalFormats =
  () =>
  (dispatch, _getState, { services }) =>
    dispatch(regionalFormatsSlice.actions.setRegionalFormats(services.getRegionalFormats()));

export const selectFormats = createSelector(
  [selectCurrency, state => state.regionalFormats],
  (currency, regionalFormats) => ({ currency, regionalFormats }),
);

/** useLocale for thunks. */
export const selectLocale = (state, i18n) =>
  getLocale(i18n, selectCurrency(state), state.regionalFormats);

export default regionalFormatsSlice.reducer;
