import { useSelector } from 'react-redux';
import Screen from '../../../components/layout/Screen';
import AppText from '../../../components/text/AppText';
import SectionHeading from '../../../components/text/SectionHeading';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition } from '../../core/selectors';
import CompetitionSelection from '../components/CompetitionSelection';
import { useStoredCompetitions } from '../useStoredCompetitions';

const HandoverScreen = () => {
  const { t } = useLocale();
  const competition = useSelector(selectCompetition);
  const earlierCompetitions = useStoredCompetitions().filter(
    ({ id, date }) => id !== competition.id && date <= competition.date,
  );
  return (
    <Screen title={t('backup.handOver')}>
      <CompetitionSelection
        competitions={earlierCompetitions}
        requiredIds={[competition.id]}
        fileTitle={t('backup.fileTitles.handover', { name: competition.name })}
      >
        <SectionHeading title={competition.name} />
        <AppText color="secondaryText">{t('backup.handOverMessage')}</AppText>
        {earlierCompetitions.length > 0 && (
          <>
            <SectionHeading title={t('backup.earlierCompetitions')} />
            <AppText color="secondaryText">{t('backup.earlierCompetitionsHint')}</AppText>
          </>
        )}
      </CompetitionSelection>
    </Screen>
  );
};

export default HandoverScreen;
