import { xor } from 'es-toolkit/array';
import Pill from '../../../components/controls/Pill';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { assignGroupingRule } from '../../../domain/pairing/groupingRules';
import { useLocale } from '../../../i18n/locale';

const ICONS = { together: 'arrow-collapse-horizontal', spread: 'arrow-expand-horizontal' };

/** Shows which of `fields` have `groupingRule`, and opens a panel to choose them. */
const GroupingRulePill = ({ groupingRule, fields, onChangeFields }) => {
  const { t, formatList } = useLocale();
  const { showMenu } = useOverlay();
  const selectedFields = fields.filter(field => field.groupingRule === groupingRule);
  const selectedIds = selectedFields.map(field => field.id);
  const hasSelection = selectedFields.length > 0;

  const selectFields = ids => onChangeFields(assignGroupingRule(fields, groupingRule, ids));

  const handlePress = () =>
    showMenu({
      title: t(`pairing.fieldTitles.${groupingRule}`),
      items: [
        ...fields.map(({ id, name }) => ({
          label: name,
          isSelected: selectedIds.includes(id),
          // Several fields can be spread out at once, but only one can define the teams.
          onPress: () => selectFields(groupingRule === 'spread' ? xor(selectedIds, [id]) : [id]),
        })),
        { label: t('pairing.noField'), isSelected: !hasSelection, onPress: () => selectFields([]) },
      ],
    });

  const label = hasSelection
    ? t(`pairing.fieldChoices.${groupingRule}`, {
        fields: formatList(selectedFields.map(field => field.name)),
      })
    : t(`pairing.fieldPrompts.${groupingRule}`);
  return (
    <Pill icon={ICONS[groupingRule]} label={label} isPrimary={hasSelection} onPress={handlePress} />
  );
};

export default GroupingRulePill;
