import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { MESSAGE_TYPES } from '../../../domain/schemas/messageTemplateSchema';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { selectMessageSource } from '../messageSelectors';
import { listRecipients, MESSAGE_DEFINITIONS } from '../messageTypes';

/** Shows the current `messageType` with its recipients, and opens a menu of all the types. */
const MessageTypePicker = ({ messageType, onChange }) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const source = useSelector(selectMessageSource);

  const describeType = type => ({
    icon: MESSAGE_DEFINITIONS[type].icon,
    label: t(`message.types.${type}.name`),
    detail: t(`message.types.${type}.recipients`, { count: listRecipients(source, type).length }),
  });

  const handlePress = () =>
    showMenu({
      title: t('message.type'),
      items: MESSAGE_TYPES.map(type => ({
        ...describeType(type),
        isSelected: type === messageType,
        onPress: () => onChange(type),
      })),
    });

  const { icon, label, detail } = describeType(messageType);
  return (
    <Card
      label={t('message.type')}
      aria-valuetext={joinDetails(label, detail)}
      isPadded={false}
      onPress={handlePress}
      style={styles.picker}
    >
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-down" color="secondaryText" />
    </Card>
  );
};

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});

export default MessageTypePicker;
