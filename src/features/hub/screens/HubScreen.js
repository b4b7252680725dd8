import { shallowEqual, useSelector } from 'react-redux';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import { useLocale } from '../../../i18n/locale';
import SummaryCard from '../../competition/components/SummaryCard';
import { useCompetitionActions } from '../../competition/useCompetitionActions';
import { selectCompetition, selectHeadCounts } from '../../core/selectors';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { selectFirstStartTime } from '../../group/groupSelectors';
import { listHeadCountFacts } from '../../participant/listHeadCountFacts';
import HubLinks from '../components/HubLinks';
import HubTiles from '../components/HubTiles';
import NoticeCard from '../components/NoticeCard';

const HubScreen = () => {
  const { t, formatAmount, formatTime } = useLocale();
  const { getMenuItems } = useCompetitionActions();
  const competition = useSelector(selectCompetition);
  // On the day, check-in comes first, so that it needs no scrolling even with large text.
  const isToday = useCompetitionPhase() === 'on';
  const firstTeeTime = useSelector(selectFirstStartTime);
  const headCounts = useSelector(selectHeadCounts, shallowEqual);

  // After Delete, the store is updated before this screen leaves the stack.
  if (competition === null) {
    return null;
  }

  const { meetTime, feeAmount } = competition;
  const facts = [
    meetTime && { icon: 'clock-outline', text: t('hub.meetTime', { time: formatTime(meetTime) }) },
    firstTeeTime && {
      icon: 'golf-tee',
      text: t('hub.firstTeeTime', { time: formatTime(firstTeeTime) }),
    },
    feeAmount !== null && { icon: 'wallet-outline', text: formatAmount(feeAmount) },
    ...listHeadCountFacts(t, competition, headCounts),
  ].filter(Boolean);

  return (
    <Screen title={t('hub.title')} menuItems={getMenuItems(competition)}>
      <ScrollArea>
        {isToday && <NoticeCard />}
        <SummaryCard competition={competition} facts={facts} />
        {!isToday && <NoticeCard />}
        <HubTiles />
        <HubLinks />
      </ScrollArea>
    </Screen>
  );
};

export default HubScreen;
