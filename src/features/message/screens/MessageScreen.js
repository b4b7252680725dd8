import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../../components/layout/Screen';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import ChangeNotice from '../components/ChangeNotice';
import MessageTypePicker from '../components/MessageTypePicker';
import NoChangeNotice from '../components/NoChangeNotice';
import PersonalDetails from '../components/PersonalDetails';
import SentQuestion from '../components/SentQuestion';
import StandardMessage from '../components/StandardMessage';
import {
  selectVersionToConfirm,
  selectSendStatus,
  selectUnconfirmedVersions,
} from '../messageSelectors';

/**
 * The route parameter `messageType` is a key of MESSAGE_DEFINITIONS. The type personal_details is for
 * `personId`, then for the next person who lacks the details, and then gives way to the change notice.
 */
const MessageScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { changes, uninformedPlayers } = useSelector(selectSendStatus);
  // What the players hold is then unknown, so no notice could say truthfully what has changed.
  const hasOutdatedVersion = useSelector(selectUnconfirmedVersions).some(
    version => version.isOutdated,
  );

  const { messageType: requestedType = 'final_details', personId: requestedId } =
    route.params ?? {};
  const isPersonal = requestedType === 'personal_details';
  const personIds = isPersonal ? uninformedPlayers.map(player => player.personId) : [];
  const personId = personIds.includes(requestedId) ? requestedId : personIds[0];
  const messageType = isPersonal && !personId ? 'change_notice' : requestedType;

  const version = useSelector(state => selectVersionToConfirm(state, messageType));
  const isLargeText = useIsLargeText();

  const renderBody = () => {
    const typePicker = (
      <MessageTypePicker
        messageType={messageType}
        personId={personId}
        onChange={navigation.setParams}
      />
    );
    const topControls = (
      <>
        {isLargeText && version && <SentQuestion version={version} style={styles.question} />}
        {typePicker}
      </>
    );
    if (personId) {
      return <PersonalDetails key={personId} personId={personId} topControls={topControls} />;
    }
    if (messageType !== 'change_notice') {
      return (
        <StandardMessage key={messageType} messageType={messageType} topControls={topControls} />
      );
    }
    return changes && !hasOutdatedVersion ? (
      <ChangeNotice topControls={topControls} />
    ) : (
      <>
        {typePicker}
        <NoChangeNotice />
      </>
    );
  };

  const editAction = {
    icon: 'pencil-outline',
    label: t('message.template.edit'),
    onPress: () => navigation.navigate('MessageTemplate', { messageType }),
  };

  return (
    <Screen title={t('hub.message')} action={personId ? null : editAction}>
      {renderBody()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

export default MessageScreen;
