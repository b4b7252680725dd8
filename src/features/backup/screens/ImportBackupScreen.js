import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import Refusal from '../../../domain/Refusal';
import { useLocale } from '../../../i18n/locale';
import { useAppTheme } from '../../../theme/theme';
import { readBackup } from '../backupThunks';
import ImportPreview from '../components/ImportPreview';

const describeError = (t, error) => {
  if (!(error instanceof Refusal)) {
    return t('backup.couldNotRead');
  }
  const { code, parameters } = error;
  const message = t(`refusal.${code}`, parameters);
  return parameters.violation
    ? `${message}\n${t(`backup.violations.${parameters.violation}`)}`
    : message;
};

/** The route parameter `source` is that of readBackup. */
const ImportBackupScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const { source } = route.params;
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    dispatch(readBackup(source)).then(
      backup => setOutcome({ backup }),
      error => setOutcome({ error }),
    );
  }, [dispatch, source]);

  return (
    <Screen title={t('backup.importTitle')} variant="form">
      {outcome === null && (
        <EmptyState icon="file-search-outline" title={t('backup.reading')}>
          <ActivityIndicator size="large" color={colors.accentText} />
        </EmptyState>
      )}
      {outcome?.error && (
        <ScrollArea>
          <EmptyState
            icon="file-alert-outline"
            title={t('backup.nothingImported')}
            message={describeError(t, outcome.error)}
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
