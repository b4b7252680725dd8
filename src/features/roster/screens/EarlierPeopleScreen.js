import { useState } from 'react';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import PersonPicker from '../../participant/components/PersonPicker';
import { describePerson } from '../../participant/personLabels';
import { useEarlierPeople } from '../../participant/useEarlierPeople';
import { useSaveAndReturn } from '../../participant/useSaveAndReturn';
import { addEarlierPeople } from '../rosterThunks';

const EarlierPeopleScreen = () => {
  const { t } = useLocale();
  const saveAndReturn = useSaveAndReturn();
  const people = useEarlierPeople();
  const [selectedPersonIds, setSelectedPersonIds] = useState(new Set());
  const valuesList = people.filter(({ personId }) => selectedPersonIds.has(personId));

  if (people.length === 0) {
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
        getDetail={person => joinDetails(describePerson(t, person), person.competitionName)}
        selectedPersonIds={selectedPersonIds}
        setSelectedPersonIds={setSelectedPersonIds}
      />
      <Footer>
        <Button
          label={t('roster.addPeople', { count: valuesList.length })}
          isDisabled={valuesList.length === 0}
          onPress={() => saveAndReturn(addEarlierPeople({ valuesList }))}
        />
      </Footer>
    </Screen>
  );
};

export default EarlierPeopleScreen;
