// Reads the tees of a pasted table, and writes them so that they are read back.
import { compact, intersection, uniqBy } from 'es-toolkit/array';
import isEqual from 'fast-deep-equal';
import { indexBy } from '../../utils/collections';
import { competitionSchema } from '../records/competition';
import { SIDES } from '../records/group';
import RefusalError from '../rules/RefusalError';
import { assignStart, recalculateStarts } from './startTimes';
import { MAX_TEE_NAME_COUNT, MAX_TEE_NAME_LENGTH, parseTeeNames } from './teeNames';
import { getTee, listTees } from './tees';

const SIDE_PATTERNS = { OUT: /^(out|アウト|1|1st|前九)$/, IN: /^(in|イン|10|10th|后九)$/ };
const HOLE_PATTERN =
  /^(?:#|hole ?|no\.? ?)?(\d{1,2})(?:st|nd|rd|th)? ?[ab]?(?:番|番ホール|号洞|h)?$/;
const TEE_SUFFIX = /(?<=\S)(?: (?:course|start|tee)| ?(?:コース|スタート|场))$/;

const toTeeKey = text => text.normalize('NFKC').toLowerCase().replace(TEE_SUFFIX, '');

/** Returns the tee of `competition` that `text` names, or undefined. */
const findPastedTee = (competition, text) => {
  const key = toTeeKey(text);
  const tees = listTees(competition);
  if (competition.startFormat === 'shotgun') {
    return tees.find(hole => hole === Number(HOLE_PATTERN.exec(key)?.[1]));
  }
  return (
    tees.find(name => toTeeKey(name) === key) ??
    intersection(SIDES, tees).find(side => SIDE_PATTERNS[side].test(key))
  );
};

/** The "#" tells holes 1 and 10 from the usual spellings of OUT and IN. */
export const formatPastedTee = ({ hole, side }) => (hole === null ? side : `#${hole}`);

/**
 * Returns `competition` with a start format that has a tee for each of `texts`: its own if possible.
 * Refuses texts that exceed the limits of named tees.
 */
const adoptPastedTees = (competition, texts) => {
  const ownNames = parseTeeNames(competition.teeNames);
  const namedFormat = {
    startFormat: 'named_tees',
    teeNames: uniqBy([...ownNames, ...texts], toTeeKey).join(', '),
  };
  const format = [
    competition,
    { startFormat: 'out_in', teeNames: null },
    { startFormat: 'shotgun', teeNames: null },
    namedFormat,
  ].find(candidate => texts.every(text => findPastedTee(candidate, text) !== undefined));

  if (!format || !competitionSchema.pick(['startFormat', 'teeNames']).isValidSync(format)) {
    throw new RefusalError('UNREADABLE_TEES', {
      max: MAX_TEE_NAME_COUNT,
      maxLength: MAX_TEE_NAME_LENGTH,
    });
  }
  return { ...competition, ...format };
};

/**
 * Returns `{ competition, groups }` with the starts of `pastedGroups`, each
 * `{ number, startTime?, tee? }` where `tee` is text. Any other tee stays while it exists.
 */
export const applyPastedStarts = (data, pastedGroups) => {
  const competition = adoptPastedTees(
    data.competition,
    compact(pastedGroups.map(({ tee }) => tee)),
  );
  const tees = listTees(competition);
  const pastedByNumber = indexBy(pastedGroups, 'number');
  const hasNewTees = !isEqual(competition, data.competition);

  const groups = data.groups.map(group => {
    const pasted = pastedByNumber.get(group.number) ?? {};
    const startTime = pasted.startTime ?? group.startTime;
    const tee = pasted.tee ? findPastedTee(competition, pasted.tee) : getTee(group);
    return assignStart(competition, group, {
      ...(startTime !== group.startTime && { startTime }),
      ...((hasNewTees || tee !== getTee(group)) && tees.includes(tee) && { tee }),
    });
  });
  return { competition, groups: recalculateStarts({ competition, groups }, { keepsTimes: true }) };
};
