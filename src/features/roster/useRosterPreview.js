import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { buildRosterPreview } from '../../domain/roster/buildRosterPreview';
import { parseRoster } from '../../domain/roster/parseRoster';
import { applyRowChoice } from '../../domain/roster/previewChoices';
import { selectCompetition, selectParticipants } from '../core/selectors';
import { useEarlierPeopleIndex } from '../participant/useEarlierPeople';

/** Holds the organiser's choices for the pasted `text`, and derives the preview from them. */
export const useRosterPreview = text => {
  const competitionDate = useSelector(selectCompetition).date;
  const participants = useSelector(selectParticipants);
  const earlierPeopleIndex = useEarlierPeopleIndex();
  const [parserOptions, setParserOptions] = useState({
    columnMeanings: {},
    nameLineNumbers: [],
    hasHandicaps: false,
    hasFullNames: null,
  });
  const [rowChoices, setRowChoices] = useState({});
  const [defaultAttendance, setDefaultAttendance] = useState('undecided');

  const roster = useMemo(
    () => parseRoster(text, { ...parserOptions, competitionDate }),
    [text, parserOptions, competitionDate],
  );
  const items = useMemo(
    () =>
      buildRosterPreview(roster.rows, {
        participants,
        earlierPeopleIndex,
        rowChoices,
        defaultAttendance,
      }),
    [roster, participants, earlierPeopleIndex, rowChoices, defaultAttendance],
  );
  const setRowChoice = useCallback(
    (id, choice) => setRowChoices(previousChoices => applyRowChoice(previousChoices, id, choice)),
    [],
  );

  return {
    roster,
    items,
    parserOptions,
    setParserOptions,
    defaultAttendance,
    setDefaultAttendance,
    setRowChoice,
  };
};
