import { createSlice, original } from '@reduxjs/toolkit';
import { reuseUnchangedItems } from '../../utils/collections';

const competitionListSlice = createSlice({
  name: 'competitionList',
  initialState: { competitions: [], hasFailed: false },
  reducers: {
    setCompetitions: (draft, { payload }) => {
      draft.competitions = reuseUnchangedItems(original(draft).competitions, payload, 'id');
      draft.hasFailed = false;
    },
    setLoadFailed: draft => {
      draft.hasFailed = true;
    },
  },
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

export const selectCompetitionList = state => state.competitionList;

export default competitionListSlice.reducer;
