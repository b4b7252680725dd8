import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollArea from '../../../components/layout/ScrollArea';
import AppText from '../../../components/text/AppText';
import { OPTIONAL_SECTIONS } from '../../../domain/records/hiddenSection';
import { useLocale } from '../../../i18n/locale';
import { hasSectionContent } from '../compose/composeMessage';
import { selectLatestUnconfirmedVersion, selectMessageSource } from '../messageSelectors';
import { MESSAGE_DEFINITIONS } from '../messageTypes';
import { useAnnounceSections } from '../useAnnounceSections';
import SentQuestion from './SentQuestion';

/** Says why there is no change notice to send, and leads to whatever is to be sent instead. */
const NoChangeNotice = () => {
  const locale = useLocale();
  const { t, formatList } = locale;
  const navigation = useNavigation();
  const announceSections = useAnnounceSections();
  const version = useSelector(selectLatestUnconfirmedVersion);
  const source = useSelector(selectMessageSource);
  const { announcedSections, uninformedPlayers } = source.sendStatus;
  const unannouncedSections = difference(OPTIONAL_SECTIONS, announcedSections).filter(section =>
    hasSectionContent(locale, source, section),
  );

  const renderReason = (reason, icon, button) => (
    <EmptyState
      icon={icon}
      title={t(`message.noNotice.${reason}.title`, {
        sections: formatList(unannouncedSections.map(section => t(`message.sections.${section}`))),
      })}
      message={t(`message.noNotice.${reason}.message`)}
    >
      {button && <Button {...button} />}
    </EmptyState>
  );

  const renderContent = () => {
    if (version) {
      return (
        <>
          <Card>
            <SentQuestion version={version} />
          </Card>
          <AppText color="secondaryText">{t('message.sent.answerFirst')}</AppText>
        </>
      );
    }
    if (announcedSections.length === 0) {
      return renderReason('nothingSent', 'email-outline', {
        label: t('message.changes.openFinalDetails'),
        onPress: () => navigation.setParams({ messageType: 'final_details' }),
      });
    }
    if (uninformedPlayers.length > 0) {
      const [{ name, personId }] = uninformedPlayers;
      return renderReason('newcomer', MESSAGE_DEFINITIONS.personal_details.icon, {
        label: t('message.newcomer.send', { name }),
        onPress: () => navigation.setParams({ messageType: 'personal_details', personId }),
      });
    }
    if (unannouncedSections.length > 0) {
      return renderReason('unannounced', 'email-outline', {
        label: t('message.changes.announce'),
        onPress: () => announceSections(unannouncedSections),
      });
    }
    return renderReason('upToDate', 'check-circle-outline');
  };

  return <ScrollArea>{renderContent()}</ScrollArea>;
};

export default NoChangeNotice;
