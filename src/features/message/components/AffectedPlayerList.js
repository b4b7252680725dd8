import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/display/Avatar';
import Card from '../../../components/display/Card';
import EmptyState from '../../../components/feedback/EmptyState';
import List from '../../../components/list/List';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import CallButton from '../../core/components/CallButton';

const AffectedPlayerRow = memo(({ player: { name, phone } }) => {
  const { t } = useLocale();
  return (
    <Card isPadded={false} style={styles.row}>
      <Avatar name={name} />
      <LabelWithDetail label={name} detail={phone ?? t('message.changes.noPhone')} />
      <CallButton name={name} phone={phone} />
    </Card>
  );
});

const renderRow = ({ item }) => <AffectedPlayerRow player={item} />;

const AffectedPlayerList = ({ players, header }) => {
  const { t } = useLocale();
  return (
    <List
      data={players}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="account-check-outline"
          title={t('message.changes.nobodyAffectedTitle')}
          message={t('message.changes.nobodyAffectedMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});

export default AffectedPlayerList;
