import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { toMinuteOfDay } from '../../../utils/dateTime';

const MINUTES_PER_HOUR = 60;

const describeCountdown = (t, { time, title }, currentTime) => {
  const minuteCount = toMinuteOfDay(time) - toMinuteOfDay(currentTime);
  if (minuteCount === 0) {
    return t('runSheet.startsNow', { title });
  }
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  return hours === 0
    ? t('runSheet.startsInMinutes', { title, minutes })
    : t('runSheet.startsInHours', { title, hours, minutes });
};

/** Names the next item even while its row is scrolled out of view, or says why there is none. */
const TodayStatus = ({ date, isCompetitionDay, currentTime, nextItem }) => {
  const { t, formatShortDate } = useLocale();
  if (!isCompetitionDay) {
    return (
      <IconText
        icon="calendar-blank-outline"
        text={t('runSheet.notToday', { date: formatShortDate(date) })}
      />
    );
  }
  return (
    <IconText
      icon="clock-outline"
      color="text"
      text={nextItem ? describeCountdown(t, nextItem, currentTime) : t('runSheet.nothingLeft')}
    />
  );
};

export default TodayStatus;
