import { createSlice, original } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit/array';
import { reuseUnchangedItems } from '../../utils/collections';
import { DEFAULT_CURRENCY } from '../../utils/currencies';
import { recordWrite } from '../core/createWriteThunk';
import { logUnexpectedError } from '../core/errors';

const competitionListSlice = createSlice({
  name: 'competitionList',
  // status is "initial", "loaded" or "failed".
  initialState: { competitions: [], status: 'initial', writeCount: 0 },
  reducers: {
    setCompetitions: (draft, { payload }) => {
      draft.competitions = reuseUnchangedItems(original(draft).competitions, payload, 'id');
      draft.status = 'loaded';
    },
    setLoadFailed: draft => {
      draft.status = 'failed';
    },
  },
  extraReducers: builder =>
    builder.addCase(recordWrite, draft => {
      draft.writeCount += 1;
    }),
});

const { setCompetitions, setLoadFailed } = competitionListSlice.actions;

export const loadCompetitionList =
  () =>
  (dispatch, _getState, { repository, services }) => {
    try {
      dispatch(setCompetitions(repository.listCompetitions()));
    } catch (error) {
      logUnexpectedError(services, 'listCompetitions', error);
      dispatch(setLoadFailed());
    }
  };

export const selectCompetitions = state => state.competitionList.competitions;
/** The currency of the competition that was created last. */
export const selectLatestCurrency = state =>
  sortBy(selectCompetitions(state), ['createdAt']).at(-1)?.currency ?? DEFAULT_CURRENCY;
export const selectListStatus = state => state.competitionList.status;
export const selectWriteCount = state => state.competitionList.writeCount;

export default competitionListSlice.reducer;
