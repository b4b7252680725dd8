import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectMessageSource } from '../messageSelectors';
import { listOfferedTypes, listRecipients, MESSAGE_DEFINITIONS } from '../messageTypes';

/** Shows the current `messageType` with its recipients, and opens a menu of the types. */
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
      items: listOfferedTypes(source).map(type => ({
        ...describeType(type),
        isSelected: type === messageType,
        onPress: () => onChange(type),
      })),
    });

  const currentType = describeType(messageType);
  return (
    <View style={styles.picker}>
      <LinkCard
        {...currentType}
        trailingIcon="chevron-down"
        aria-label={t('message.type')}
        aria-valuetext={currentType.label}
        onPress={handlePress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

export default MessageTypePicker;
