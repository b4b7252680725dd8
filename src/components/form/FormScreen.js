import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import Screen from '../layout/Screen';
import FormLayout from './FormLayout';
import { useConfirmDiscard } from './useConfirmDiscard';
import { FormLayoutContext, useFieldScroll } from './useFieldScroll';

/** Lists the names in react-hook-form's nested `errors`, such as "date" and "stops.0.time". */
const listInvalidNames = (errors, prefix = '') =>
  Object.entries(errors).flatMap(([key, error]) =>
    error.message ? [prefix + key] : listInvalidNames(error, `${prefix}${key}.`),
  );

/**
 * A screen for `form` (from useRecordForm), with Save and a question before changes are discarded.
 * `onSave(values)` returns, or resolves to, a write's `{ isSaved, result }`. After a successful
 * save it calls `onSaved(result)`, which defaults to going back. `secondarySave`,
 * `{ label, onSaved }`, adds a second button that saves and continues differently. The route
 * parameter `field` opens the form at that field.
 */
const FormScreen = ({ title, form, onSave, onSaved, secondarySave, children }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const { scrollRef, contentRef, layout, scrollToFields } = useFieldScroll(
    useRoute().params?.field,
  );
  // A ref, not state: saving is asynchronous, and the screen closes before the next render.
  const statusRef = useRef('editing');

  usePreventRemove(isDirty, async ({ data }) => {
    if (statusRef.current === 'saved' || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const handleInvalid = errors => {
    scrollToFields(listInvalidNames(errors));
    // iOS does not read a message that merely appears.
    AccessibilityInfo.announceForAccessibility(t('common.notSavedInvalid'));
  };

  const submitForm = async (continueAfterSave = () => navigation.goBack()) => {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'saving';
    let outcome = { isSaved: false };
    await form.handleSubmit(async values => {
      outcome = await onSave(values);
    }, handleInvalid)();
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
      <FormLayout scrollRef={scrollRef} footer={footer}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <FormLayoutContext value={layout}>
            <FormProvider {...form}>{children}</FormProvider>
          </FormLayoutContext>
        </View>
      </FormLayout>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xxl },
});

export default FormScreen;
