// A "start plan" is what the Start times screen edits: the competition's start settings, and for
// each group an override, whose `startTime` and `tee` are null where they are calculated.
import { pick } from 'es-toolkit/object/pick';
import { array, mixed, object } from 'yup';
import { indexBy } from '../../utils/collections';
import { isTimeString } from '../../utils/dateTime';
import { createTextField, idField } from '../fields/fieldSchemas';
import { competitionSchema } from '../records/competition';
import { hasNewSchedule, recalculateStarts } from './startTimes';
import { findRenamedTee, getTee, listTees, toTeeFields } from './tees';

/** Refuses the text that an input holds when parseTypedTime cannot read it. */
const typedTimeField = createTextField().test(
  'time',
  { code: 'typedTime' },
  text => text === null || isTimeString(text),
);

const settingsSchema = competitionSchema
  .pick(['startFormat', 'oneTeeSide', 'teeNames', 'teeIntervalMin'])
  .shape({ firstTeeTime: typedTimeField });

export const START_SETTING_FIELDS = Object.keys(settingsSchema.fields);

export const startPlanSchema = settingsSchema.shape({
  overrides: array(
    object({
      groupId: idField,
      startTime: typedTimeField,
      tee: mixed().nullable().default(null),
      // The competition's value when `tee` was chosen, by which a later renaming is recognised.
      teeNames: createTextField(Infinity),
    }),
  ).required(),
});

export const toStartPlan = ({ competition, groups }) => ({
  ...pick(competition, START_SETTING_FIELDS),
  overrides: groups.map(group => ({
    groupId: group.id,
    startTime: group.isStartTimeOverridden ? group.startTime : null,
    tee: group.isTeeOverridden ? getTee(group) : null,
    teeNames: competition.teeNames,
  })),
});

/** A time whose override is removed becomes null, which recalculateStarts fills in. */
const applyOverride = (group, { startTime, tee, teeNames }, competition) => ({
  ...group,
  startTime: startTime ?? (group.isStartTimeOverridden ? null : group.startTime),
  isStartTimeOverridden: startTime !== null,
  ...(tee !== null && toTeeFields(findRenamedTee(tee, teeNames, competition.teeNames))),
  isTeeOverridden: tee !== null,
});

/**
 * Returns `{ competition, groups }` under a valid start plan. Times that the organiser has kept
 * through an earlier change stay, unless the plan changes how times are calculated.
 */
export const applyStartPlan = (data, { overrides, ...settings }) => {
  const competition = { ...data.competition, ...settings };
  const overridesByGroupId = indexBy([...toStartPlan(data).overrides, ...overrides], 'groupId');
  const groups = data.groups.map(group =>
    applyOverride(group, overridesByGroupId.get(group.id), competition),
  );
  const keepsTimes = !hasNewSchedule(data.competition, competition);
  return { competition, groups: recalculateStarts({ competition, groups }, { keepsTimes }) };
};

const castValidValue = (field, value, fallback) =>
  field.isValidSync(value) ? field.cast(value) : fallback;

/** applyStartPlan for `values` that are still being typed. An incomplete value changes nothing. */
export const previewStartPlan = (data, values) => {
  const castSetting = name =>
    castValidValue(settingsSchema.fields[name], values[name], data.competition[name]);
  return applyStartPlan(data, {
    ...(listTees(values).length > 0 && pick(values, ['startFormat', 'oneTeeSide', 'teeNames'])),
    firstTeeTime: castSetting('firstTeeTime'),
    teeIntervalMin: castSetting('teeIntervalMin'),
    overrides: values.overrides.map(override => ({
      ...override,
      startTime: override.startTime && castValidValue(typedTimeField, override.startTime, null),
    })),
  });
};
