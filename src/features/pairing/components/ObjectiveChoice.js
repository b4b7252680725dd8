import SegmentedControl from '../../../components/controls/SegmentedControl';
import AppText from '../../../components/text/AppText';
import { OBJECTIVES } from '../../../domain/pairing/planGroups';
import { useLocale } from '../../../i18n/locale';

/** Offers the objectives when the players have data for both. With data for one, only names it. */
const ObjectiveChoice = ({ objective, hasHistory, hasHandicaps, onChange }) => {
  const { t } = useLocale();
  if (!hasHistory && !hasHandicaps) {
    return null;
  }
  const hasChoice = hasHistory && hasHandicaps;
  const onlyObjective = hasHistory ? 'minimizeRepeats' : 'balanceHandicaps';
  return (
    <>
      {hasChoice && (
        <SegmentedControl
          options={OBJECTIVES.map(value => ({ value, label: t(`pairing.objectives.${value}`) }))}
          value={objective}
          onChange={onChange}
        />
      )}
      <AppText variant="detail" color="secondaryText">
        {t(`pairing.objectiveHints.${hasChoice ? objective : onlyObjective}`)}
      </AppText>
    </>
  );
};

export default ObjectiveChoice;
