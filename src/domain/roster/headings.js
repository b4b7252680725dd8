import { isAboutSideEvent, parseAttendance } from './attendance';
import { BRACKETED_TEXT, hasLetter } from './names';
import { ATTENDANCE_HEADING, COURSE_SIDE } from './vocabulary/attendanceVocabulary';
import {
  DETAIL_LABEL,
  DOCUMENT_TITLE,
  LIST_INTRODUCTION,
  PEOPLE_LABEL,
  PERSON_ATTRIBUTE,
} from './vocabulary/listVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

const MAX_HEADING_LENGTH = 60;
const STARTS_WITH_DIGIT = /^[\d０-９]/;
const SECTION_NUMBER = /^[1-9１-９一二三四五六七八九][.．、]\s*/;
const BRACKETED_LABEL =
  /^[^\wぁ-鿿]{0,3}?[【[［<＜《〈〔]([^】\]］>＞》〉〕@]{1,30})[】\]］>＞》〉〕][:：]?/;
const COLON_LABEL = /^(.{1,60}?)(?:[:：](?![\d０-９]{2}(?![\d０-９]?[名人]))|[→⇒…])/;
const SPACED_LABEL = /^(.{1,30}?)(?: [-–—] |(?<=[ぁ-鿿）)])\s|は(?=.{1,8}さん))/;
const HEAD_COUNT =
  /[(（]?[計计共等]?[\d０-９]{1,3} ?(?:[名人位]|players|people)[)）]?|[(（][\d０-９]{1,3}[)）]/gi;
const DECORATION = /^[^a-z\dぁ-ヺ一-鿿]+|[^a-z\dぁ-ヺー一-鿿]+$/g;

const toLabelKey = label => {
  const key = toVocabularyKey(label).replace(HEAD_COUNT, '').trim();
  const subject = key.replace(BRACKETED_TEXT, '') || key;
  return hasLetter(subject) ? subject.replace(DECORATION, '') : subject;
};

/** Whether `text` states a status and nothing else. */
export const isAttendanceLabel = text => ATTENDANCE_HEADING.test(toLabelKey(text));

const matchLabel = text => {
  const match = BRACKETED_LABEL.exec(text) ?? COLON_LABEL.exec(text);
  if (match) {
    return match;
  }
  const spacedMatch = !STARTS_WITH_DIGIT.test(text) && SPACED_LABEL.exec(text);
  return spacedMatch && isAttendanceLabel(spacedMatch[1]) ? spacedMatch : null;
};

/** Returns the status that a sentence gives the names below it, or undefined. */
export const parseIntroduction = text => {
  const key = toVocabularyKey(text);
  return LIST_INTRODUCTION.test(key) && !DOCUMENT_TITLE.test(key)
    ? parseAttendance(key)
    : undefined;
};

/**
 * Reads a heading such as "【参加】4名", "Maybe:" or "欠席：山田、佐藤". Returns null for other text.
 *
 * @param options.hasCourseSides OUT and IN are starting tees, not attendance.
 * @returns `{ attendance, isDetail, content }`. `isDetail` marks a heading over something other
 *   than players, and `content` is the rest of the line.
 */
export const parseHeading = (line, { hasCourseSides }) => {
  const text = line.replace(SECTION_NUMBER, '');
  const labelMatch = matchLabel(text);
  if (!labelMatch && (text.length > MAX_HEADING_LENGTH || STARTS_WITH_DIGIT.test(text))) {
    return null;
  }
  const key = toLabelKey(labelMatch ? labelMatch[1] : text);
  const rest = labelMatch ? text.slice(labelMatch[0].length).replace(HEAD_COUNT, '').trim() : '';
  const content = /[\d０-９]/.test(rest) || hasLetter(rest) ? rest : '';
  const isLabelOnly = labelMatch !== null && !rest;

  if (DETAIL_LABEL.test(key) || (labelMatch && isAboutSideEvent(key) && !/[車车]/.test(key))) {
    // Those who come only to the party do not play.
    const attendance = parseAttendance(key);
    return { attendance, isDetail: !attendance, content };
  }
  if (hasCourseSides && COURSE_SIDE.test(key)) {
    return { content };
  }
  if (ATTENDANCE_HEADING.test(key)) {
    return { attendance: parseAttendance(key), content };
  }
  if (isLabelOnly || (labelMatch && (PEOPLE_LABEL.test(key) || PERSON_ATTRIBUTE.test(key)))) {
    return { attendance: DOCUMENT_TITLE.test(key) ? undefined : parseAttendance(key), content };
  }
  return null;
};
