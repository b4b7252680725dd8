import { partition } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { createNamesakeFinder } from '../../../domain/participants/personSearch';
import { useLocale } from '../../../i18n/locale';
import { formatNames, joinDetails } from '../../core/labels';
import { selectParticipants } from '../../core/selectors';
import PersonPicker from '../../participant/components/PersonPicker';
import SourceCompetitionPicker from '../../participant/components/SourceCompetitionPicker';
import { describePerson } from '../../participant/personLabels';
import { useEarlierPeople } from '../../participant/useEarlierPeople';
import { useSaveAndReturn } from '../../participant/useSaveAndReturn';
import { addEarlierPeople } from '../rosterThunks';

/** The people are added with the optional route parameter `initialValues`. */
const EarlierPeopleScreen = ({ route }) => {
  const locale = useLocale();
  const { t } = locale;
  const { showDialog } = useOverlay();
  const saveAndReturn = useSaveAndReturn();
  const participants = useSelector(selectParticipants);
  const findNamesakes = useMemo(() => createNamesakeFinder(participants), [participants]);
  const [sourceId, setSourceId] = useState(null);
  const people = useEarlierPeople(sourceId);
  const [selectedPersonIds, setSelectedPersonIds] = useState(new Set());
  const selectedPeople = people.filter(({ personId }) => selectedPersonIds.has(personId));
  const isListed = person => findNamesakes(person.name).length > 0;

  const chooseAddedPeople = () => {
    const [listedPeople, newPeople] = partition(selectedPeople, isListed);
    if (listedPeople.length === 0) {
      return selectedPeople;
    }
    return showDialog({
      title: t('participant.alreadyListed'),
      message: formatNames(locale, listedPeople),
      choices: [
        { value: selectedPeople, label: t('participant.addNamesake'), variant: 'secondary' },
        { value: newPeople, label: t('participant.skipListed') },
      ],
    });
  };

  // Only the people of `sourceId` are added, so an earlier selection must not stay in the count.
  const handleChangeSource = id => {
    if (id !== sourceId) {
      setSourceId(id);
      setSelectedPersonIds(new Set());
    }
  };

  const handleAdd = async () => {
    const addedPeople = (await chooseAddedPeople()) ?? [];
    const valuesList = addedPeople.map(person => ({ ...person, ...route.params?.initialValues }));
    if (valuesList.length > 0) {
      saveAndReturn(addEarlierPeople({ valuesList }));
    }
  };

  if (people.length === 0 && sourceId === null) {
    return (
      <Screen title={t('roster.addFromPast')} variant="form">
        <ScrollArea>
          <EmptyState
            icon="history"
            title={t('roster.noEarlierPeopleTitle')}
            message={t('roster.noEarlierPeopleMessage')}
          />
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen title={t('roster.addFromPast')} variant="form">
      <PersonPicker
        people={people}
        getDetail={person =>
          joinDetails(
            isListed(person) && t('participant.alreadyListed'),
            describePerson(t, person),
            person.competitionName,
          )
        }
        selectedPersonIds={selectedPersonIds}
        setSelectedPersonIds={setSelectedPersonIds}
      >
        <SourceCompetitionPicker sourceId={sourceId} onChange={handleChangeSource} />
      </PersonPicker>
      <Footer>
        <Button
          label={t('roster.addPeople', { count: selectedPeople.length })}
          isDisabled={selectedPeople.length === 0}
          onPress={handleAdd}
        />
      </Footer>
    </Screen>
  );
};

export default EarlierPeopleScreen;
