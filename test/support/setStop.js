/** Changes the stop of the passenger `name` in a result of seedCompetition. */
export const setStop = ({ write, getData, getId }, name, changes) => {
  const seat = getData().carPassengers.find(({ participantId }) => participantId === getId(name));
  write('updateStops', { id: seat.carId, values: { stops: [{ ...seat, ...changes }] } });
};
