import { useState } from 'react';
import ChoiceCard from '../../components/controls/ChoiceCard';
import {
  findEarlierPerson,
  getCopiedDetails,
  linkToPerson,
} from '../../domain/participants/earlierPeople';
import { useLocale } from '../../i18n/locale';
import { joinDetails } from '../core/labels';
import { describeLink, describePerson, describePickupDetails } from './personLabels';
import { useEarlierPeopleIndex } from './useEarlierPeople';

/**
 * Looks for the person of an earlier competition who has `typedValues`. `linkOffer` is the check box
 * that accepts the match, or null. `linkValues(values)` applies the organiser's choice.
 */
export const useEarlierPersonLink = typedValues => {
  const { t } = useLocale();
  const earlierPerson = findEarlierPerson(typedValues, useEarlierPeopleIndex());
  const [declinedPersonId, setDeclinedPersonId] = useState(null);
  const isLinked = earlierPerson !== null && earlierPerson.personId !== declinedPersonId;

  const details =
    earlierPerson &&
    joinDetails(
      describePerson(t, earlierPerson),
      describePickupDetails(t, getCopiedDetails(typedValues, earlierPerson)),
    );
  const linkOffer = earlierPerson && (
    <ChoiceCard
      role="checkbox"
      label={describeLink(t, earlierPerson)}
      detail={details && t('participant.samePersonHint', { details })}
      isSelected={isLinked}
      onPress={() => setDeclinedPersonId(isLinked ? earlierPerson.personId : null)}
    />
  );

  return {
    linkOffer,
    linkValues: values => (isLinked ? linkToPerson(values, earlierPerson) : values),
  };
};
