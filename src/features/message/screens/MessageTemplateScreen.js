import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import AppText from '../../../components/text/AppText';
import { messageTemplateSchema } from '../../../domain/records/messageTemplate';
import { useLocale } from '../../../i18n/locale';
import { getDefaultTemplate, getTemplate } from '../compose/composeMessage';
import { selectMessageTemplates } from '../messageSelectors';
import { deleteMessageTemplate, saveMessageTemplate } from '../messageThunks';

const EDITED_FIELDS = ['opening', 'closing'];

/** Edits the opening and closing of the route parameter `messageType`, in the current language. */
const MessageTemplateScreen = ({ route }) => {
  const { messageType } = route.params;
  const locale = useLocale();
  const { t, language } = locale;
  const dispatch = useDispatch();
  const templates = useSelector(selectMessageTemplates);
  const form = useRecordForm(messageTemplateSchema, getTemplate(locale, templates, messageType));
  // The inputs are uncontrolled, so restoring the default remounts them.
  const [restoreCount, setRestoreCount] = useState(0);
  const defaultTemplate = getDefaultTemplate(locale, messageType);

  const handleRestore = () => {
    EDITED_FIELDS.forEach(field =>
      form.setValue(field, defaultTemplate[field], { shouldDirty: true, shouldValidate: true }),
    );
    setRestoreCount(restoreCount + 1);
  };

  const handleSave = values =>
    dispatch(
      isEqual(values, defaultTemplate)
        ? deleteMessageTemplate({ messageType, language })
        : saveMessageTemplate({ values }),
    );

  return (
    <FormScreen title={t(`message.types.${messageType}.name`)} form={form} onSave={handleSave}>
      <AppText color="secondaryText">{t('message.template.hint')}</AppText>
      {EDITED_FIELDS.map(field => (
        <TextField
          key={`${field}:${restoreCount}`}
          name={field}
          label={t(`message.template.fields.${field}`)}
          type="multiline"
        />
      ))}
      <Button
        icon="restore"
        label={t('message.template.restore')}
        variant="secondary"
        onPress={handleRestore}
      />
    </FormScreen>
  );
};

export default MessageTemplateScreen;
