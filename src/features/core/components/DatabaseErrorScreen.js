import ErrorState from '../../../components/ErrorState';
import Refusal from '../../../domain/Refusal';
import { useLocale } from '../../../i18n/locale';

const DatabaseErrorScreen = ({ error, onRetry }) => {
  const { t } = useLocale();
  const message =
    error instanceof Refusal ? t(`refusal.${error.code}`) : t('common.databaseErrorMessage');
  return <ErrorState title={t('common.couldNotLoad')} message={message} onRetry={onRetry} />;
};

export default DatabaseErrorScreen;
