import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { mapCollections } from '../../domain/competition/competitionData';
import { COLLECTION_KEYS } from '../../domain/records/tables';
import { reuseUnchangedItems } from '../../utils/collections';
import { showErrorToast } from './toastSlice';

const NO_COMPETITION = { competition: null, ...mapCollections(() => []) };

/** The open competition and its records, as the database last returned them. */
const competitionDataSlice = createSlice({
  name: 'competitionData',
  initialState: NO_COMPETITION,
  reducers: {
    setCompetitionData: (draft, { payload }) => {
      const data = payload ?? NO_COMPETITION;
      const previous = original(draft);
      return {
        competition: isEqual(previous.competition, data.competition)
          ? previous.competition
          : data.competition,
        ...mapCollections(collection =>
          reuseUnchangedItems(previous[collection], data[collection], COLLECTION_KEYS[collection]),
        ),
      };
    },
  },
});

export const { setCompetitionData } = competitionDataSlice.actions;

/** Makes `competitionId` the open competition. Returns whether it could be read. */
export const loadCompetition =
  competitionId =>
  (dispatch, _getState, { repository }) => {
    let data;
    try {
      data = repository.getCompetitionData({ competitionId });
    } catch (error) {
      dispatch(showErrorToast('loadCompetition', error, 'common.couldNotLoad'));
      return false;
    }
    dispatch(setCompetitionData(data));
    return data !== null;
  };

export default competitionDataSlice.reducer;
