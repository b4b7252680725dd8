import ErrorState from '../../../components/feedback/ErrorState';
import { useLocale } from '../../../i18n/locale';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useLocale();
  return (
    <ErrorState
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      onRetry={resetErrorBoundary}
    />
  );
};

export default CrashScreen;
