import { useWatch } from 'react-hook-form';
import AmountField from '../../../components/form/AmountField';
import MoreDetails from '../../../components/form/MoreDetails';
import TextField from '../../../components/form/TextField';
import { useLocale } from '../../../i18n/locale';
import DateTimeField from '../../core/components/DateTimeField';
import NotesField from '../../core/components/NotesField';
import StartFormatFields from '../../core/components/StartFormatFields';
import FeeField from './FeeField';

const CompetitionFields = ({ storedCurrency }) => {
  const { t } = useLocale();
  const [meetTime, firstTeeTime, currency] = useWatch({
    name: ['meetTime', 'firstTeeTime', 'currency'],
  });
  return (
    <>
      <TextField
        name="name"
        label={t('competition.name')}
        placeholder={t('competition.namePlaceholder')}
        type="name"
        isRequired
      />
      <DateTimeField name="date" mode="date" label={t('competition.date')} isRequired />
      <TextField name="courseName" label={t('competition.courseName')} type="name" />
      <TextField name="courseAddress" label={t('competition.courseAddress')} isLast />
      <DateTimeField
        name="meetTime"
        mode="time"
        label={t('competition.meetTime')}
        suggestedValue={firstTeeTime}
      />
      <DateTimeField
        name="firstTeeTime"
        mode="time"
        label={t('competition.firstTeeTime')}
        suggestedValue={meetTime}
      />
      <TextField name="teeIntervalMin" label={t('competition.teeInterval')} type="integer" />
      <FeeField storedCurrency={storedCurrency} />
      <NotesField />
      <MoreDetails>
        <StartFormatFields />
        <TextField
          name="playerLimit"
          label={t('competition.playerLimit')}
          hint={t('competition.playerLimitHint')}
          type="integer"
        />
        <AmountField
          name="golfOnlyFeeAmount"
          label={t('competition.golfOnlyFee')}
          currency={currency}
        />
        <AmountField
          name="partyOnlyFeeAmount"
          label={t('competition.partyOnlyFee')}
          hint={t('competition.partFeeHint')}
          currency={currency}
          isLast
        />
        <DateTimeField name="replyDeadline" mode="date" label={t('competition.replyDeadline')} />
        <TextField name="organizerName" label={t('competition.organizerName')} type="name" />
        <TextField
          name="organizerContact"
          label={t('competition.organizerContact')}
          hint={t('competition.organizerContactHint')}
          isLast
        />
      </MoreDetails>
    </>
  );
};

export default CompetitionFields;
