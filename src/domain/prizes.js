export const isPrizeReady = ({ status }) => status === 'ready' || status === 'handed_out';
