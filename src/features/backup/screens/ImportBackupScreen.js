import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { describeError, logUnexpectedError } from '../../core/errors';
import { useServices } from '../../core/services';
import ImportPreview from '../components/ImportPreview';
import { readBackup } from '../importThunks';

const describeImportError = (t, error) => {
  const violation = error.parameters?.violation;
  return joinLines(
    describeError(t, error, 'backup.couldNotRead'),
    violation && t(`backup.violations.${violation}`),
  );
};

/** The route parameter `source` is that of readBackup. */
const ImportBackupScreen = ({ navigation, route }) => {
  const { t } = useLocale();

  const dispatch = useDispatch();
  const services = useServices();
  const { source } = route.params;
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    dispatch(readBackup(source)).then(
      backup => setOutcome({ backup, isCancelled: backup === null }),
      error => {
        logUnexpectedError(services, 'readBackup', error);
        setOutcome({ error });
      },
    );
  }, [dispatch, services, source]);

  // In an effect, so that nothing closes when another file has already replaced this screen.
  useEffect(() => {
    if (outcome?.isCancelled) {
      navigation.goBack();
    }
  }, [navigation, outcome]);

  return (
    <Screen title={t('backup.importTitle')} variant="form">
      {outcome?.error && (
        <ScrollArea>
          <EmptyState
            icon="file-alert-outline"
            title={t('backup.nothingImported')}
            message={describeImportError(t, outcome.error)}
          >
            <Button label={t('common.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollArea>
      )}
      {outcome?.backup && (
        <ImportPreview backup={outcome.backup} onDone={() => navigation.popTo('CompetitionList')} />
      )}
    </Screen>
  );
};

export default ImportBackupScreen;
