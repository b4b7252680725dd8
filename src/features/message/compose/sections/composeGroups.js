import { listStartingGroups } from '../../../../domain/groups/startingOrder';
import { joinLines } from '../../../../utils/plainText';
import { formatNames, getGroupName } from '../../../core/labels';
import { formatStart } from '../descriptions';
import { buildSection, formatField } from '../textLayout';

export const composeGroups = (locale, { groups, ungroupedPlayers }) => {
  const { t } = locale;
  return buildSection(t('message.headings.groups'), [
    ...listStartingGroups(groups).map(group =>
      joinLines(
        t('message.text.annotated', {
          text: getGroupName(t, group),
          note: formatStart(locale, group),
        }),
        formatNames(locale, group.members),
      ),
    ),
    formatField(locale, 'ungroupedPlayers', formatNames(locale, ungroupedPlayers)),
  ]);
};
