import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import Screen from '../layout/Screen';
import FormLayout from './FormLayout';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * A screen for `form` (from useRecordForm), with Save and a question before changes are discarded.
 * `onSave(values)` returns, or resolves to, a write's `{ isSaved, result }`. After a successful
 * save it calls `onSaved(result)`, which defaults to going back. `secondarySave`,
 * `{ label, onSaved }`, adds a second button that saves and continues differently.
 */
const FormScreen = ({ title, form, onSave, onSaved, secondarySave, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  // A ref, not state: the second tap of a double tap can arrive before the next render.
  const statusRef = useRef('editing');

  usePreventRemove(isDirty, async ({ data }) => {
    if (statusRef.current === 'saved' || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const submitForm = async (continueAfterSave = () => navigation.goBack()) => {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'saving';
    let outcome = { isSaved: false };
    await form.handleSubmit(async values => {
      outcome = await onSave(values);
    })();
    statusRef.current = outcome.isSaved ? 'saved' : 'editing';
    if (outcome.isSaved) {
      continueAfterSave(outcome.result);
    }
  };

  const footer = (
    <ButtonRow>
      {secondarySave && (
        <Button
          label={secondarySave.label}
          variant="secondary"
          onPress={() => submitForm(secondarySave.onSaved)}
        />
      )}
      <Button label={t('common.save')} onPress={() => submitForm(onSaved)} />
    </ButtonRow>
  );

  return (
    <Screen title={title} variant="form">
      <FormLayout footer={footer} contentContainerStyle={styles.fields}>
        <FormProvider {...form}>{children}</FormProvider>
      </FormLayout>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xxl },
});

export default FormScreen;
