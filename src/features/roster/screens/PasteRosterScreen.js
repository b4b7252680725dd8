import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import FormLayout from '../../../components/form/FormLayout';
import Input from '../../../components/form/Input';
import { useConfirmDiscard } from '../../../components/form/useConfirmDiscard';
import Screen from '../../../components/layout/Screen';
import AppText from '../../../components/text/AppText';
import { MAX_ROSTER_LENGTH } from '../../../domain/roster/rosterLimits';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { readClipboard } from '../../core/deviceActions';

const PasteRosterScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const [isEdited, setIsEdited] = useState(false);
  const [inputKey, setInputKey] = useState(0);
  const isEmpty = text.trim() === '';

  // A finished import removes this screen from under the preview, which needs no question.
  usePreventRemove(isFocused && isEdited && !isEmpty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  const replaceText = nextText => {
    setText(nextText);
    setIsEdited(false);
    setInputKey(key => key + 1);
  };

  const showPreview = previewText => {
    Keyboard.dismiss();
    navigation.navigate('RosterPreview', { text: previewText });
  };

  const handleChangeText = nextText => {
    setText(nextText);
    setIsEdited(true);
  };

  const handlePaste = async () => {
    const clipboardText = await dispatch(readClipboard());
    if (clipboardText === null) {
      return;
    }
    // The preview refuses a longer text at once, whereas the input would first lay all of it out.
    if (clipboardText.length <= MAX_ROSTER_LENGTH) {
      replaceText(clipboardText);
    }
    showPreview(clipboardText);
  };

  const footer = isEmpty ? (
    <>
      <Button label={t('roster.pasteClipboard')} icon="content-paste" onPress={handlePaste} />
      <Button
        label={t('roster.addOneByOne')}
        variant="text"
        isCompact
        onPress={() => navigation.replace('ParticipantForm')}
      />
    </>
  ) : (
    <ButtonRow>
      <Button label={t('roster.clear')} variant="secondary" onPress={() => replaceText('')} />
      <Button label={t('roster.preview')} onPress={() => showPreview(text)} />
    </ButtonRow>
  );

  return (
    <Screen title={t('roster.paste')} variant="form">
      <FormLayout footer={footer} contentContainerStyle={styles.content}>
        <AppText color="secondaryText">{t('roster.pasteHint')}</AppText>
        <Input
          key={inputKey}
          label={t('roster.text')}
          placeholder={t('roster.example')}
          initialText={text}
          multiline
          autoCorrect={false}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </FormLayout>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  input: { flexGrow: 1 },
});

export default PasteRosterScreen;
