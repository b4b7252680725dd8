import { countAttendees, isPartyOnly } from '../../../../domain/participants/attendance';
import { joinLines } from '../../../../utils/plainText';
import { describeHeadCounts } from '../../../core/labels';
import { buildSection, formatField, formatPoliteNames } from '../textLayout';

/** Empty while everyone attending joins both the golf and the party. */
export const composeHeadCounts = (locale, { participants }) => {
  const { t } = locale;
  return buildSection(t('message.sections.headCounts'), [
    joinLines(
      describeHeadCounts(t, countAttendees(participants)),
      formatField(
        locale,
        'partyGuests',
        formatPoliteNames(locale, participants.filter(isPartyOnly)),
      ),
    ),
  ]);
};
