import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Footer from '../../../components/layout/Footer';
import AppText from '../../../components/text/AppText';
import { listSelectedItems, toImportParameters } from '../../../domain/roster/buildRosterPreview';
import { MAX_RECORD_COUNT } from '../../../domain/rules/limits';
import { useLocale } from '../../../i18n/locale';
import { selectParticipants } from '../../core/selectors';
import { useSaveAndReturn } from '../../participant/useSaveAndReturn';
import { importRoster } from '../rosterThunks';

/** The button that imports the selected `items`, with the reason while it is disabled. */
const ImportFooter = ({ items, needsPollDate, needsNameFormat }) => {
  const { t } = useLocale();
  // Closes the preview and the paste screen under it.
  const saveAndReturn = useSaveAndReturn(2);
  const participantCount = useSelector(selectParticipants).length;

  const { additions, updates } = toImportParameters(items);
  const count = additions.length + updates.length;
  const questionCount = listSelectedItems(items, 'ambiguous').length;
  const excessCount = participantCount + additions.length - MAX_RECORD_COUNT;
  const disabledReason = [
    needsPollDate && t('roster.choosePollDate'),
    needsNameFormat && t('roster.chooseNameFormat'),
    questionCount > 0 && t('roster.openQuestions', { count: questionCount }),
    excessCount > 0 && t('roster.overLimit', { max: MAX_RECORD_COUNT, excessCount }),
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
        onPress={() => saveAndReturn(importRoster({ additions, updates }))}
      />
    </Footer>
  );
};

export default ImportFooter;
