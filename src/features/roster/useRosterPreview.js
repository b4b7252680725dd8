import { intersection } from 'es-toolkit/array';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  buildRosterPreview,
  getDisplayRank,
  listMissingAttendees,
} from '../../domain/roster/import/buildRosterPreview';
import { createCandidateFinder } from '../../domain/roster/import/createCandidateFinder';
import { applyRowChoice } from '../../domain/roster/import/previewChoices';
import { parseRoster } from '../../domain/roster/parseRoster';
import { useLocale } from '../../i18n/locale';
import { indexBy } from '../../utils/collections';
import { joinWords } from '../../utils/plainText';
import {
  selectCompetition,
  selectCompetitionData,
  selectGroupsByParticipantId,
} from '../core/selectors';
import { useEarlierPeopleIndex } from '../participant/useEarlierPeople';

/** Returns the `competition` argument of buildRosterPreview. */
const usePreviewCompetition = () => {
  const { t } = useLocale();
  const { participants, customFields, rosterAliases } = useSelector(selectCompetitionData);
  const earlierPeopleIndex = useEarlierPeopleIndex();
  const findCandidates = useMemo(
    () => createCandidateFinder({ participants, rosterAliases }),
    [participants, rosterAliases],
  );
  return useMemo(
    () => ({
      participants,
      customFields,
      earlierPeopleIndex,
      findCandidates,
      getGuestName: (name, index) =>
        joinWords(t('roster.guestName', { name }), index > 0 && index + 1),
    }),
    [t, participants, customFields, earlierPeopleIndex, findCandidates],
  );
};

/** Holds the organiser's choices for the pasted `text`, and derives the preview from them. */
export const useRosterPreview = text => {
  const { date, name, courseName } = useSelector(selectCompetition);
  const hasGroupedPlayers = useSelector(selectGroupsByParticipantId).size > 0;
  const competition = usePreviewCompetition();
  const [parserOptions, setParserOptions] = useState({ columnMeanings: {}, nameLineNumbers: [] });
  const [initialChoices] = useState({
    rowChoices: {},
    declinedIds: [],
    createsGroups: !hasGroupedPlayers,
  });
  const [choices, setChoices] = useState(initialChoices);

  const roster = useMemo(
    () =>
      parseRoster(text, {
        ...parserOptions,
        competitionDate: date,
        titles: [name, courseName],
        enteredNames: competition.participants.map(participant => participant.name),
      }),
    [text, parserOptions, date, name, courseName, competition.participants],
  );
  const initialItems = useMemo(
    () => buildRosterPreview(roster.rows, competition, initialChoices),
    [roster, competition, initialChoices],
  );

  // An answered row keeps its position and its options.
  const items = useMemo(() => {
    const initialItemsById = indexBy(initialItems, 'id');
    const currentItems =
      choices === initialChoices
        ? initialItems
        : buildRosterPreview(roster.rows, competition, choices);
    return currentItems.map(item => {
      const initialItem = initialItemsById.get(item.row.sourceId ?? item.id);
      const keepsOptions = initialItem.candidates.length > 0 && !item.row.names;
      return {
        ...item,
        rank: getDisplayRank(initialItem),
        options: (keepsOptions ? initialItem : item).candidates,
      };
    });
  }, [roster, competition, choices, initialChoices, initialItems]);

  const missingAttendees = listMissingAttendees(items, competition);
  const declinedIds = intersection(
    choices.declinedIds,
    missingAttendees.map(({ id }) => id),
  );

  const setRowChoice = useCallback(
    (id, choice) =>
      setChoices(previous => ({
        ...previous,
        rowChoices: applyRowChoice(previous.rowChoices, id, choice),
      })),
    [],
  );

  return {
    roster,
    items,
    missingAttendees,
    parserOptions,
    updateParserOptions: changes => setParserOptions({ ...parserOptions, ...changes }),
    choices: { ...choices, declinedIds },
    updateChoices: changes => setChoices(previous => ({ ...previous, ...changes })),
    setRowChoice,
  };
};
