import { useWatch } from 'react-hook-form';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { MAX_TEE_NAME_COUNT } from '../../../domain/groups/teeNames';
import { START_FORMATS } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';

/** The form fields `startFormat` and, with named tees, `teeNames`. */
const StartFormatFields = () => {
  const { t } = useLocale();
  const startFormat = useWatch({ name: 'startFormat' });

  return (
    <>
      <SegmentedField
        name="startFormat"
        label={t('competition.startFormat')}
        hint={t(`competition.startFormatHints.${startFormat}`)}
        options={START_FORMATS.map(value => ({
          value,
          label: t(`competition.startFormats.${value}`),
        }))}
      />
      {startFormat === 'named_tees' && (
        <TextField
          name="teeNames"
          label={t('competition.teeNames')}
          placeholder={t('competition.teeNamesPlaceholder')}
          hint={t('competition.teeNamesHint', { max: MAX_TEE_NAME_COUNT })}
          type="name"
        />
      )}
    </>
  );
};

export default StartFormatFields;
