import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollArea from '../../../components/layout/ScrollArea';
import { useLocale } from '../../../i18n/locale';
import { selectHasSentSnapshot } from '../messageSelectors';

const NoChanges = ({ onOpenFinalDetails }) => {
  const { t } = useLocale();
  const hasSentSnapshot = useSelector(selectHasSentSnapshot);
  return (
    <ScrollArea>
      {hasSentSnapshot ? (
        <EmptyState
          icon="check-circle-outline"
          title={t('message.changes.noneTitle')}
          message={t('message.changes.noneMessage')}
        />
      ) : (
        <EmptyState
          icon="email-outline"
          title={t('message.changes.notSentTitle')}
          message={t('message.changes.notSentMessage')}
        >
          <Button label={t('message.changes.openFinalDetails')} onPress={onOpenFinalDetails} />
        </EmptyState>
      )}
    </ScrollArea>
  );
};

export default NoChanges;
