import { composeChanges } from '../composeChanges';
import { composeCars } from './composeCars';
import { composeFeeExceptions } from './composeFeeExceptions';
import { composeGroups } from './composeGroups';
import { composeHeadCounts } from './composeHeadCounts';
import { composeWinners } from './composeWinners';
import { composeDetails, composeFee, composeNotes, composeReplyDeadline } from './detailSections';

/**
 * Each composer takes the locale and the result of selectMessageSource, and returns the paragraphs
 * of one section of a message: none when the section is empty.
 */
export const SECTION_COMPOSERS = {
  details: composeDetails,
  groups: composeGroups,
  headCounts: composeHeadCounts,
  cars: composeCars,
  fee: composeFee,
  feeExceptions: composeFeeExceptions,
  notes: composeNotes,
  replyDeadline: composeReplyDeadline,
  changes: composeChanges,
  winners: composeWinners,
};
