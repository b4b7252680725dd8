import { useLocale } from '../i18n/locale';
import Button from './Button';
import EmptyState from './EmptyState';
import ScrollArea from './ScrollArea';

const ErrorState = ({ title, message, onRetry }) => {
  const { t } = useLocale();
  return (
    <ScrollArea>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
      </EmptyState>
    </ScrollArea>
  );
};

export default ErrorState;
