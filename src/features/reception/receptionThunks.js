import { createWriteThunk } from '../core/createWriteThunk';

export const setArrival = createWriteThunk('setArrival');
