import SegmentedControl from '../../../components/controls/SegmentedControl';
import AppText from '../../../components/text/AppText';
import { OBJECTIVES } from '../../../domain/pairing/planGroups';
import { useLocale } from '../../../i18n/locale';

const ObjectiveChoice = ({ objective, onChange }) => {
  const { t } = useLocale();
  return (
    <>
      <SegmentedControl
        options={OBJECTIVES.map(value => ({ value, label: t(`pairing.objectives.${value}`) }))}
        value={objective}
        onChange={onChange}
      />
      <AppText variant="detail" color="secondaryText">
        {t(`pairing.objectiveHints.${objective}`)}
      </AppText>
    </>
  );
};

export default ObjectiveChoice;
