import { useSelector } from 'react-redux';
import Screen from '../../../components/layout/Screen';
import { useLocale } from '../../../i18n/locale';
import ChangeNotice from '../components/ChangeNotice';
import MessageTypePicker from '../components/MessageTypePicker';
import NoChanges from '../components/NoChanges';
import StandardMessage from '../components/StandardMessage';
import { selectHasUnsentChanges } from '../messageSelectors';

/** The route parameter `messageType` is one of MESSAGE_TYPES. */
const MessageScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
  const messageType = route.params?.messageType ?? 'final_details';
  const setMessageType = type => navigation.setParams({ messageType: type });

  const renderBody = () => {
    const typePicker = <MessageTypePicker messageType={messageType} onChange={setMessageType} />;
    if (messageType !== 'change_notice') {
      return (
        <StandardMessage key={messageType} messageType={messageType} typePicker={typePicker} />
      );
    }
    return hasUnsentChanges ? (
      <ChangeNotice typePicker={typePicker} />
    ) : (
      <>
        {typePicker}
        <NoChanges onOpenFinalDetails={() => setMessageType('final_details')} />
      </>
    );
  };

  return (
    <Screen
      title={t('hub.message')}
      action={{
        icon: 'pencil-outline',
        label: t('message.template.edit'),
        onPress: () => navigation.navigate('MessageTemplate', { messageType }),
      }}
    >
      {renderBody()}
    </Screen>
  );
};

export default MessageScreen;
