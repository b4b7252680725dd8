import { parseRoster } from '../../../src/domain/roster/parseRoster';

export const parseParticipants = (...lines) => parseRoster(lines.join('\n')).participants;

export const parseNames = (text, options) =>
  parseRoster(text, options).participants.map(({ name }) => name);
