import { countBy, uniq } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Footer from '../../../components/layout/Footer';
import AppText from '../../../components/text/AppText';
import { findFieldByName } from '../../../domain/participants/customValues';
import { toImportParameters } from '../../../domain/roster/import/toImportParameters';
import {
  GROUP_CAPACITY,
  MAX_CUSTOM_FIELD_COUNT,
  MAX_RECORD_COUNT,
} from '../../../domain/rules/limits';
import { useLocale } from '../../../i18n/locale';
import { getGroupName } from '../../core/labels';
import { selectCompetitionData } from '../../core/selectors';
import { useSaveAndReturn } from '../../participant/useSaveAndReturn';
import { getDisplayedStatus } from '../rosterLabels';
import { importRoster } from '../rosterThunks';

const countNewCustomFields = (valuesList, customFields) =>
  uniq(valuesList.flatMap(({ customEntries = [] }) => customEntries.map(([name]) => name))).filter(
    name => !findFieldByName(customFields, name),
  ).length;

/** The button that imports the selected `items`, with the reason while it is disabled. */
const ImportFooter = ({ roster, items, choices }) => {
  const { t } = useLocale();
  // Closes the preview and the paste screen under it.
  const saveAndReturn = useSaveAndReturn(2);
  const { participants, customFields } = useSelector(selectCompetitionData);

  const parameters = toImportParameters(items, choices);
  const valuesList = [...parameters.additions, ...parameters.updates.map(({ values }) => values)];
  const count = valuesList.length;
  const questionCount = items.filter(item => getDisplayedStatus(item) === 'question').length;
  const excessCount = participants.length + parameters.additions.length - MAX_RECORD_COUNT;
  const excessFieldCount =
    customFields.length + countNewCustomFields(valuesList, customFields) - MAX_CUSTOM_FIELD_COUNT;
  const groupSizes = countBy(valuesList, values => values.groupNumber);
  const overfullGroup = parameters.groups.find(({ number }) => groupSizes[number] > GROUP_CAPACITY);

  const disabledReason = [
    roster.questions.length > 0 && t(`roster.answerFirst.${roster.questions[0]}`),
    questionCount > 0 && t('roster.openQuestions', { count: questionCount }),
    excessCount > 0 && t('roster.overLimit', { max: MAX_RECORD_COUNT, excessCount }),
    excessFieldCount > 0 &&
      t('roster.overFieldLimit', { max: MAX_CUSTOM_FIELD_COUNT, excessCount: excessFieldCount }),
    overfullGroup &&
      t('roster.overfullGroup', {
        group: getGroupName(t, overfullGroup),
        capacity: GROUP_CAPACITY,
      }),
  ].find(Boolean);

  return (
    <Footer>
      {disabledReason && (
        <AppText variant="label" color="warning" role="alert" aria-live="polite">
          {disabledReason}
        </AppText>
      )}
      <Button
        label={
          count > 0 || disabledReason ? t('roster.import', { count }) : t('roster.closeUnchanged')
        }
        isDisabled={disabledReason !== undefined}
        onPress={() => saveAndReturn(importRoster(parameters))}
      />
    </Footer>
  );
};

export default ImportFooter;
