import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Footer from '../../../components/layout/Footer';
import ListControls from '../../../components/list/ListControls';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { markChangesAsSent } from '../messageThunks';
import { useMessage } from '../useMessage';
import AffectedPlayerList from './AffectedPlayerList';
import MessageSuggestion from './MessageSuggestion';
import MessageText from './MessageText';
import SendButtons from './SendButtons';

/** The body and footer of the screen while there are unsent changes. */
const ChangeNotice = ({ typePicker }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [tab, setTab] = useState('text');
  const message = useMessage('change_notice');

  const controls = (
    <ListControls>
      {typePicker}
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'text', label: t('message.changes.textTab') },
            {
              value: 'players',
              label: t('message.changes.playersTab', { count: message.recipients.length }),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
    </ListControls>
  );

  return (
    <>
      {tab === 'text' ? (
        <MessageText
          message={message}
          header={
            <>
              {controls}
              <MessageSuggestion messageType="change_notice" />
            </>
          }
        />
      ) : (
        <AffectedPlayerList header={controls} players={message.recipients} />
      )}
      <Footer>
        <SendButtons message={message} />
        <Button
          icon="check"
          label={t('message.changes.markAsSent')}
          variant="text"
          isCompact
          onPress={() => dispatch(markChangesAsSent())}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});

export default ChangeNotice;
