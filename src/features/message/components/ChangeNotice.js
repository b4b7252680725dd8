import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import ListControls from '../../../components/list/ListControls';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useMessage } from '../useMessage';
import AffectedPlayerList from './AffectedPlayerList';
import MarkAsSentButton from './MarkAsSentButton';
import MessageFooter from './MessageFooter';
import MessageSuggestion from './MessageSuggestion';
import MessageText from './MessageText';

/** The body and footer of the screen while there are unsent changes. */
const ChangeNotice = ({ topControls }) => {
  const { t } = useLocale();

  const [tab, setTab] = useState('text');
  const message = useMessage('change_notice');

  const controls = (
    <ListControls>
      {topControls}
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
              <MessageSuggestion message={message} />
            </>
          }
        />
      ) : (
        <AffectedPlayerList header={controls} players={message.recipients} />
      )}
      <MessageFooter message={message}>
        <MarkAsSentButton message={message} />
      </MessageFooter>
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});

export default ChangeNotice;
