import { createWriteThunk } from '../core/createWriteThunk';

// The box that was tapped shows the outcome, so neither has a toast.
export const setArrival = createWriteThunk('setArrival');
export const collectFee = createWriteThunk('settleFee');
