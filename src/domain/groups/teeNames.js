// A competition's `teeNames` is one text, as the organiser typed it: "East, West" or "東 中 西".
import { compact, uniq } from 'es-toolkit/array';
import { countCodePoints } from '../../utils/text';
import { createTextField, REQUIRED } from '../fields/fieldSchemas';

export const MAX_TEE_NAME_COUNT = 6;
export const MAX_TEE_NAME_LENGTH = 20;

/** A space separates names only between kana or kanji, so "Old Course" and "北 → 西" stay whole. */
const SEPARATOR = /[,、，､;；\n]|(?<=[\u3040-\u9fff])\s+(?=[\u3040-\u9fff])/;

export const parseTeeNames = teeNames =>
  uniq(compact((teeNames ?? '').split(SEPARATOR).map(name => name.trim())));

/** Lists the courses or nines on which `teeNames` start: "East → West" starts on East. */
export const listCourseNames = teeNames =>
  uniq(compact(parseTeeNames(teeNames).map(name => name.split('→')[0].trim())));

const requireTeeNames = field =>
  field
    .test('required', REQUIRED, text => parseTeeNames(text).length > 0)
    .test(
      'count',
      { code: 'tooManyTees', parameters: { max: MAX_TEE_NAME_COUNT } },
      text => parseTeeNames(text).length <= MAX_TEE_NAME_COUNT,
    )
    .test(
      'nameLength',
      { code: 'teeNameTooLong', parameters: { max: MAX_TEE_NAME_LENGTH } },
      text => parseTeeNames(text).every(name => countCodePoints(name) <= MAX_TEE_NAME_LENGTH),
    );

/** Required with named tees, and null in every other start format. */
export const teeNamesField = createTextField().when('startFormat', ([startFormat], field) =>
  startFormat === 'named_tees' ? requireTeeNames(field) : field.transform(() => null),
);
