import {
  ATTENDANCE_RULES,
  MAIN_EVENT,
  ONLY,
  SIDE_EVENT,
  UNRELATED_PHRASES,
} from './vocabulary/attendanceVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

const STATUSES = new Set(ATTENDANCE_RULES.map(({ status }) => status));
const CLAUSE_SEPARATOR = /[,、。.!;:()[\]【】]| [-–—] /;
const ARROW = /[→⇒➡]|[-=]>/;
// Doodle writes "if need be" as a yes in parentheses.
const CONDITIONAL_YES = /^\((ok|yes|✓)\)$/;

export const isAboutSideEvent = key => SIDE_EVENT.test(key) && !MAIN_EVENT.test(key);

const findAnswerStatus = key => ATTENDANCE_RULES.find(({ answer }) => answer.test(key))?.status;

const findClauseStatus = clause => {
  if (isAboutSideEvent(clause)) {
    return ONLY.test(clause) ? 'declined' : undefined;
  }
  if (MAIN_EVENT.test(clause) && ONLY.test(clause)) {
    return 'attending';
  }
  return (
    findAnswerStatus(clause) ?? ATTENDANCE_RULES.find(({ phrase }) => phrase.test(clause))?.status
  );
};

/**
 * Returns the status in the first clause of `text` that states one, or undefined. A changed answer,
 * such as 未定→参加, is read from its end.
 */
export const parseAttendance = text => {
  if (!text) {
    return undefined;
  }
  if (STATUSES.has(text)) {
    return text;
  }
  const key = toVocabularyKey(text);
  if (CONDITIONAL_YES.test(key)) {
    return 'undecided';
  }
  return (
    findAnswerStatus(key) ??
    key
      .replace(UNRELATED_PHRASES, '')
      .split(ARROW)
      .reverse()
      .flatMap(answer => answer.split(CLAUSE_SEPARATOR))
      .map(clause => clause && findClauseStatus(clause.trim()))
      .find(Boolean)
  );
};
