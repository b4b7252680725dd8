// A "schedule change" is a form's edit of a competition, before its dependents (see dependents.js)
// follow. It has:
//
// - `previous`: the stored competition.
// - `initialValues`: the values with which the form opened.
// - `data`: the competition data with the edit.
// - `today`, unless the form cannot change the date.
import { applyStartPlan } from '../groups/startPlan';
import { recalculateStarts } from '../groups/startTimes';
import { mapCollections } from './competitionData';

/** The tees and the missing start times follow `details` at once. */
export const planDetailsChange = (data, details, today) => {
  const competition = { ...data.competition, ...details };
  const groups = recalculateStarts(data, { nextCompetition: competition, keepsTimes: true });
  return {
    previous: data.competition,
    initialValues: data.competition,
    data: { ...data, competition, groups },
    today,
  };
};

export const planStartsChange = (data, startPlan) => ({
  previous: data.competition,
  initialValues: data.competition,
  data: { ...data, ...applyStartPlan(data, startPlan) },
});

export const getInitialDuplicateValues = source => ({ ...source, date: null, replyDeadline: null });

/** A duplicate has no groups or cars, and its tasks always move (see taskTable). */
export const planDuplicateChange = ({ competition, runSheetItems }, details, today) => ({
  previous: competition,
  initialValues: getInitialDuplicateValues(competition),
  data: { ...mapCollections(() => []), competition: details, runSheetItems },
  today,
});
