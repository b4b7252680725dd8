import { buildGroupViews } from '../../../domain/groups/groupViews';
import { swapStarts } from '../../../domain/groups/startEdits';
import { previewStartPlan, toStartPlan } from '../../../domain/groups/startPlan';
import { calculateStart } from '../../../domain/groups/startTimes';
import { getTee, listTees } from '../../../domain/groups/tees';
import { getGroupName } from '../../core/labels';
import { selectCompetitionData } from '../../core/selectors';
import { getSwapStartsMenuItem } from '../groupMenuItems';

/**
 * The menus of a row of Start times. They edit the start plan of `getValues()` through
 * `onReplace({ firstTeeTime, overrides })`, and store nothing. `onShift(group)` asks for minutes.
 */
export const createStartMenus = ({ store, locale, showMenu, getValues, onReplace, onShift }) => {
  const { t } = locale;

  const getPreview = () => {
    const data = selectCompetitionData(store.getState());
    const preview = previewStartPlan(data, getValues());
    return { ...preview, groups: buildGroupViews({ ...data, ...preview }) };
  };

  /** Copies into the form only what `changes` alter, so that other typed text stays as it is. */
  const applyChanges = changes => {
    const preview = getPreview();
    const [oldPlan, newPlan] = [preview, { ...preview, ...changes }].map(toStartPlan);
    const values = getValues();
    const mergeTime = getTime =>
      getTime(newPlan) === getTime(oldPlan) ? getTime(values) : getTime(newPlan);
    onReplace({
      firstTeeTime: mergeTime(plan => plan.firstTeeTime),
      overrides: newPlan.overrides.map((override, index) => ({
        ...override,
        startTime: mergeTime(plan => plan.overrides[index].startTime),
      })),
    });
  };

  const updateOverride = (index, changes) => {
    const { firstTeeTime, overrides } = getValues();
    onReplace({
      firstTeeTime,
      overrides: overrides.map((override, overrideIndex) =>
        overrideIndex === index ? { ...override, ...changes } : override,
      ),
    });
  };

  const showTeeMenu = index => {
    const { competition, groups } = getPreview();
    const group = groups[index];
    const calculatedTee = calculateStart(competition, group.number).tee;
    showMenu({
      title: t('startTimes.teeOf', { group: getGroupName(t, group) }),
      items: listTees(competition).map(tee => ({
        label: group.hole === null ? tee : t('common.hole', { hole: tee }),
        isSelected: tee === getTee(group),
        onPress: () =>
          updateOverride(index, {
            tee: tee === calculatedTee ? null : tee,
            teeNames: competition.teeNames,
          }),
      })),
    });
  };

  const showRowMenu = index => {
    const preview = getPreview();
    const group = preview.groups[index];
    showMenu({
      title: getGroupName(t, group),
      items: [
        {
          icon: 'clock-fast',
          label: t('startTimes.shift'),
          isDisabled: group.startTime === null,
          onPress: () => onShift(group),
        },
        getSwapStartsMenuItem(group, preview.groups, {
          locale,
          showMenu,
          onSwap: other => applyChanges({ groups: swapStarts(preview, group, other) }),
        }),
        group.isStartTimeOverridden && {
          icon: 'restore',
          label: t('startTimes.resetTime'),
          onPress: () => updateOverride(index, { startTime: null }),
        },
        group.isTeeOverridden && {
          icon: 'restore',
          label: t('startTimes.resetTee'),
          onPress: () => updateOverride(index, { tee: null }),
        },
      ],
    });
  };

  return { applyChanges, showTeeMenu, showRowMenu };
};
