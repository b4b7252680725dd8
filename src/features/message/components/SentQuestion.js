import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { toDateString, toTimeString } from '../../../utils/dateTime';
import { joinDetails } from '../../core/labels';
import { markVersionAsNotSent, markVersionAsSent } from '../versionThunks';

/** Asks whether `version`, the result of selectLatestUnconfirmedVersion, was sent. */
const SentQuestion = ({ version, style }) => {
  const { t, formatShortDate, formatTime } = useLocale();
  const dispatch = useDispatch();
  const { id, messageType, recipientName, channel, sentAt, isOutdated } = version;
  const sentDate = new Date(sentAt);

  return (
    <View style={[styles.question, style]}>
      <LabelWithDetail
        label={t(`message.sent.questions.${messageType}`, { name: recipientName })}
        detail={joinDetails(
          t(`message.sent.channels.${channel}`, {
            date: formatShortDate(toDateString(sentDate)),
            time: formatTime(toTimeString(sentDate)),
          }),
          isOutdated && t('message.sent.outdated'),
        )}
        style={null}
      />
      <ButtonRow>
        <Button
          label={t('message.sent.notSent')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(markVersionAsNotSent({ id }))}
        />
        <Button
          label={t('message.sent.markAsSent')}
          isCompact
          onPress={() => dispatch(markVersionAsSent({ id }))}
        />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
});

export default SentQuestion;
