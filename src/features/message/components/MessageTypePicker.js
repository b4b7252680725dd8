import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectMessageSource } from '../messageSelectors';
import { listOfferedTypes, listRecipients, MESSAGE_DEFINITIONS } from '../messageTypes';

/**
 * Shows the current `messageType` with its recipients, and opens a menu of the types. It has
 * personal_details once for each `personId`. `onChange` receives `{ messageType, personId }`.
 */
const MessageTypePicker = ({ messageType, personId, onChange }) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const source = useSelector(selectMessageSource);
  const { uninformedPlayers } = source.sendStatus;

  const describeChoice = choice => ({
    icon: MESSAGE_DEFINITIONS[choice.messageType].icon,
    label: t(`message.types.${choice.messageType}.name`, {
      name: uninformedPlayers.find(player => player.personId === choice.personId)?.name,
    }),
    detail: t(`message.types.${choice.messageType}.recipients`, {
      count: choice.personId ? 1 : listRecipients(source, choice.messageType).length,
    }),
  });

  const handlePress = () => {
    const choices = [
      ...listOfferedTypes(source).map(type => ({ messageType: type, personId: undefined })),
      ...uninformedPlayers.map(player => ({
        messageType: 'personal_details',
        personId: player.personId,
      })),
    ];
    showMenu({
      title: t('message.type'),
      items: choices.map(choice => ({
        ...describeChoice(choice),
        isSelected: choice.messageType === messageType && choice.personId === personId,
        onPress: () => onChange(choice),
      })),
    });
  };

  const currentChoice = describeChoice({ messageType, personId });
  return (
    <View style={styles.picker}>
      <LinkCard
        {...currentChoice}
        trailingIcon="chevron-down"
        aria-label={t('message.type')}
        aria-valuetext={currentChoice.label}
        onPress={handlePress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

export default MessageTypePicker;
