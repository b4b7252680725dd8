import { participantSchema } from '../../../src/domain/records/participant';
import { buildRosterPreview } from '../../../src/domain/roster/import/buildRosterPreview';
import { createCandidateFinder } from '../../../src/domain/roster/import/createCandidateFinder';
import { parseRoster } from '../../../src/domain/roster/parseRoster';

/** Builds the preview of `text`. A participant can be a name, and has that name as their default id. */
export const buildItems = (text, people, { rosterAliases = [], ...choices } = {}) => {
  const participants = people
    .map(person => (typeof person === 'string' ? { name: person } : person))
    .map(values => ({ ...participantSchema.getDefault(), id: values.name, ...values }));
  const competition = {
    participants,
    customFields: [],
    findCandidates: createCandidateFinder({ participants, rosterAliases }),
    earlierPeopleIndex: new Map(),
    getGuestName: name => `Guest of ${name}`,
  };
  return buildRosterPreview(parseRoster(text).rows, competition, choices);
};
