import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { callPhone } from '../../core/deviceActions';

const AffectedPlayerRow = memo(({ player: { name, phone } }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <Card isPadded={false} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="detail" color="secondaryText">
          {phone ?? t('message.changes.noPhone')}
        </AppText>
      </View>
      <IconButton
        icon="phone-outline"
        color="accentText"
        label={t('common.callPerson', { name })}
        isDisabled={phone === null}
        onPress={() => dispatch(callPhone(phone))}
      />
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
  text: { flex: 1 },
});

export default AffectedPlayerList;
