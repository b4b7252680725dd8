import { createSlice, original } from '@reduxjs/toolkit';
import { reuseUnchangedItems } from '../../utils/collections';
import { recordWrite } from '../core/createWriteThunk';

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
  (dispatch, _getState, { repository }) => {
    try {
      dispatch(setCompetitions(repository.listCompetitions()));
    } catch {
      dispatch(setLoadFailed());
    }
  };

export const selectCompetitions = state => state.competitionList.competitions;
export const selectListStatus = state => state.competitionList.status;
export const selectWriteCount = state => state.competitionList.writeCount;

export default competitionListSlice.reducer;
