import { compact } from 'es-toolkit/array';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import DividedCard from '../../../components/list/DividedCard';
import LinkRow from '../../../components/list/LinkRow';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useCarWarnings } from '../../car/useCarWarnings';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { useGroupWarnings } from '../../group/useGroupWarnings';
import SentQuestion from '../../message/components/SentQuestion';
import { selectLatestUnconfirmedVersion } from '../../message/messageSelectors';
import { useMessageNotices } from '../../message/useMessageNotices';
import { useParticipantWarnings } from '../../participant/useParticipantWarnings';
import { useNextStepNotices } from '../useNextStepNotices';
import WarningRow from './WarningRow';

const COLLAPSED_ROW_COUNT = 3;

const renderLink = ({ id, ...rowProps }) => <LinkRow key={id} {...rowProps} />;

const renderWarning = ({ id, ...rowProps }) => <WarningRow key={id} {...rowProps} />;

/**
 * The next step, the question about an unconfirmed message, the unsent changes and the warnings.
 * After the day, only the question and the steps remain.
 */
const NoticeCard = () => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const isFinished = useCompetitionPhase() === 'after';
  const stepRows = useNextStepNotices().map(renderLink);
  const messageRows = useMessageNotices().map(renderLink);
  const warningRows = [...useParticipantWarnings(), ...useGroupWarnings(), ...useCarWarnings()].map(
    renderWarning,
  );
  const [isExpanded, setIsExpanded] = useState(false);

  const version = useSelector(selectLatestUnconfirmedVersion);
  const question = version && (
    <SentQuestion key="sentQuestion" version={version} style={styles.question} />
  );
  const rows = compact(
    isFinished ? [question, ...stepRows] : [...stepRows, question, ...messageRows, ...warningRows],
  );
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = rows.length - visibleRows.length;

  return (
    <DividedCard testID="notices" style={styles.card}>
      {visibleRows}
      {hiddenRowCount > 0 && (
        <Button
          label={t('hub.moreNotices', { count: hiddenRowCount })}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DividedCard>
  );
};

const buildStyles = colors => ({
  card: { borderColor: colors.accent },
  question: { padding: spacing.sm },
});

export default NoticeCard;
