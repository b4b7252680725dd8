import { useState } from 'react';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import FieldFrame from '../../../components/form/FieldFrame';
import Input from '../../../components/form/Input';
import Dialog from '../../../components/overlay/Dialog';
import { useLocale } from '../../../i18n/locale';
import { toSearchKey } from '../../../utils/text';

/** Every Chinese locale is shown 删除, but a Traditional Chinese keyboard types 刪除. */
const toWordKey = text => toSearchKey(text).replace('刪', '删');

const DeleteAllDialog = ({ onConfirm, onDismiss }) => {
  const { t } = useLocale();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.confirmationWord');
  const label = t('settings.typeToConfirm', { word });
  return (
    <Dialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      onDismiss={onDismiss}
    >
      <FieldFrame label={label}>
        <Input label={label} returnKeyType="done" onChangeText={setTypedText} />
      </FieldFrame>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onDismiss} />
        <Button
          label={t('common.delete')}
          variant="danger"
          isDisabled={toWordKey(typedText) !== toWordKey(word)}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default DeleteAllDialog;
