import { useSelector } from 'react-redux';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import FieldFrame from '../../../components/form/FieldFrame';
import { planPastedGroups } from '../../../domain/roster/import/toImportParameters';
import { useLocale } from '../../../i18n/locale';
import { selectGroupsByParticipantId } from '../../core/selectors';
import { getAttendanceOptions } from '../../participant/attendanceOptions';

/** Fewer names are as quickly confirmed one by one. */
const MIN_UNCERTAIN_NAME_COUNT = 3;

const hasUncertainName = ({ row, participant }) =>
  !participant && row.questions.some(({ type }) => type === 'name');

/** The choices that apply to several of the preview's `items`. Each appears only where it matters. */
const ImportOptions = ({ items, choices, onChange }) => {
  const { t } = useLocale();
  const hasGroupedPlayers = useSelector(selectGroupsByParticipantId).size > 0;
  const { defaultAttendance, createsGroups, keepsNotes = false, confirmsNames = false } = choices;
  const groupCount = planPastedGroups(items.map(item => item.row)).length;
  const uncertainNameCount = items.filter(hasUncertainName).length;
  const remarkCount = items.filter(item => item.row.unusedTexts.length > 0).length;

  return (
    <>
      {(confirmsNames || uncertainNameCount >= MIN_UNCERTAIN_NAME_COUNT) && (
        <ChoiceCard
          role="checkbox"
          label={t('roster.confirmNames')}
          detail={t('roster.confirmNamesHint')}
          isSelected={confirmsNames}
          onPress={() => onChange({ confirmsNames: !confirmsNames })}
        />
      )}
      {groupCount > 0 && (
        <ChoiceCard
          role="checkbox"
          label={t('roster.createGroups', { count: groupCount })}
          detail={hasGroupedPlayers ? t('roster.replaceGroupsHint') : undefined}
          isSelected={createsGroups}
          onPress={() => onChange({ createsGroups: !createsGroups })}
        />
      )}
      {remarkCount > 1 && (
        <ChoiceCard
          role="checkbox"
          label={t('roster.keepNotes')}
          isSelected={keepsNotes}
          onPress={() => onChange({ keepsNotes: !keepsNotes })}
        />
      )}
      {items.some(item => item.lacksReply) && (
        <FieldFrame label={t('roster.defaultAttendance')}>
          <SegmentedControl
            options={getAttendanceOptions(t)}
            value={defaultAttendance}
            onChange={value =>
              onChange({ defaultAttendance: value === defaultAttendance ? undefined : value })
            }
          />
        </FieldFrame>
      )}
    </>
  );
};

export default ImportOptions;
