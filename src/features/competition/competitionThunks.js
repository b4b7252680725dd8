import { createWriteThunk } from '../core/createWriteThunk';

export const createCompetition = createWriteThunk('createCompetition');
export const updateCompetition = createWriteThunk('updateCompetition');
export const duplicateCompetition = createWriteThunk('duplicateCompetition');
export const deleteCompetition = createWriteThunk('deleteCompetition');
