import ErrorState from '../../../components/feedback/ErrorState';
import { useLocale } from '../../../i18n/locale';
import { describeError } from '../errors';

const DatabaseErrorScreen = ({ error, onRetry }) => {
  const { t } = useLocale();
  const message = describeError(t, error, 'common.databaseErrorMessage');
  return <ErrorState title={t('common.couldNotLoad')} message={message} onRetry={onRetry} />;
};

export default DatabaseErrorScreen;
