import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { listCourseNames } from '../../domain/groups/teeNames';
import {
  getStandardQuantity,
  listPrizeNumbers,
  listStandardPrizeKeys,
  listUsualPrizeKeys,
  listUsualRanks,
} from '../../domain/prizes/standardPrizes';
import { useLocale } from '../../i18n/locale';
import { toSearchKey } from '../../utils/text';
import { selectCompetition, selectPrizes } from '../core/selectors';
import { selectExpectedHeadCounts } from './prizeSelectors';

/** A longer list has been planned already, so nothing is preselected for it. */
const MAX_UNPLANNED_PRIZE_COUNT = 3;

/**
 * The state of the checklist of standard prizes. Returns its `choices`, and the `valuesList` of the
 * prizes that they add: one for each chosen rank or hole, or else one without a number. With named
 * tees, each hole is offered once for each course name.
 */
export const useStandardPrizes = () => {
  const { t, language } = useLocale();
  const prizes = useSelector(selectPrizes);
  const { playerCount, attendeeCount } = useSelector(selectExpectedHeadCounts);
  const courseNames = listCourseNames(useSelector(selectCompetition).teeNames);
  const hasUsualSet = prizes.length <= MAX_UNPLANNED_PRIZE_COUNT;

  const getLabel = key => t(`prize.ranks.${key}`);
  const getNumberedLabel = (key, number, courseName) =>
    courseName
      ? t('prize.courseHole', { name: getLabel(key), courseName, hole: number })
      : t(`prize.numberedRanks.${key}`, { count: number, ordinal: true });
  const listedKeys = new Set(prizes.map(prize => toSearchKey(prize.rankLabel)));
  const isListed = label => listedKeys.has(toSearchKey(label));

  const [selectedKeys, setSelectedKeys] = useState(() =>
    hasUsualSet
      ? listUsualPrizeKeys(language, playerCount).filter(key => !isListed(getLabel(key)))
      : [],
  );
  const [selectedLabels, setSelectedLabels] = useState(() =>
    listUsualRanks(language, playerCount)
      .map(rank => getNumberedLabel('extraPlace', rank))
      .filter(label => !isListed(label)),
  );

  const listNumberChoices = key => {
    const listChoices = courseName =>
      listPrizeNumbers(key, language, playerCount).map(number => {
        const label = getNumberedLabel(key, number, courseName);
        return {
          courseName,
          number,
          label,
          isListed: isListed(label),
          isSelected: selectedLabels.includes(label),
          onToggle: () => setSelectedLabels(xor(selectedLabels, [label])),
        };
      });
    return key !== 'extraPlace' && courseNames.length > 1
      ? courseNames.flatMap(listChoices)
      : listChoices(null);
  };

  const choices = listStandardPrizeKeys(language).map(key => {
    const label = getLabel(key);
    const isSelected = selectedKeys.includes(key);
    return {
      key,
      label,
      isListed: isListed(label),
      isSelected,
      quantity: getStandardQuantity(key, attendeeCount),
      numberChoices: isSelected ? listNumberChoices(key) : [],
      onToggle: () => setSelectedKeys(xor(selectedKeys, [key])),
    };
  });

  const valuesList = choices
    .filter(choice => choice.isSelected)
    .flatMap(({ label, quantity, numberChoices }) => {
      const labels = numberChoices.filter(choice => choice.isSelected).map(choice => choice.label);
      return (labels.length > 0 ? labels : [label]).map(rankLabel => ({ rankLabel, quantity }));
    });

  return { choices, valuesList, hasUsualSet, playerCount };
};
