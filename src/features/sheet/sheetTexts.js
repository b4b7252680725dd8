// Facts and notes that several sheets carry. renderSheet drops the empty ones.
import { getCompetitionStartTime } from '../../domain/groups/firstStart';
import { joinDetails } from '../core/labels';

export const listTimeFacts = ({ t, formatTime }, data) => {
  const { meetTime } = data.competition;
  const firstTeeTime = getCompetitionStartTime(data);
  return [
    meetTime && t('hub.meetTime', { time: formatTime(meetTime) }),
    firstTeeTime && t('hub.firstTeeTime', { time: formatTime(firstTeeTime) }),
  ];
};

export const describeOrganizer = (t, { organizerName, organizerContact }) => {
  const organizer = joinDetails(organizerName, organizerContact);
  return organizer && t('sheet.organizer', { organizer });
};

/** A Japanese table of names says that it omits honorifics. Other languages have no such note. */
export const getHonorificsNote = language => (language === 'ja' ? '（敬称略）' : null);
