import { useState } from 'react';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import FieldFrame from '../../../components/form/FieldFrame';
import Input from '../../../components/form/Input';
import Dialog from '../../../components/overlay/Dialog';
import { validateName } from '../../../domain/roster/rows';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { getFieldLabel, toExcerpt } from '../rosterLabels';

/** Corrects the name of a preview `row`. `onSave` gets one name for each line that was typed. */
const NameDialog = ({ row, onSave, onDismiss }) => {
  const { t } = useLocale();
  const [text, setText] = useState(joinLines(...(row.names ?? [row.values.name])));
  const [error, setError] = useState(null);
  const label = getFieldLabel(t, 'name');

  const handleSave = () => {
    const names = text.trim().split(/\s*\n\s*/);
    const message = names.map(name => validateName(name).error).find(Boolean);
    if (message) {
      setError({ message });
    } else {
      onSave(names);
    }
  };

  return (
    <Dialog title={t('roster.correctName')} message={toExcerpt(row.text)} onDismiss={onDismiss}>
      <FieldFrame label={label} hint={t('roster.correctNameHint')} error={error}>
        <Input
          label={label}
          initialText={text}
          hasError={error !== null}
          multiline
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={setText}
        />
      </FieldFrame>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onDismiss} />
        <Button label={t('common.done')} onPress={handleSave} />
      </ButtonRow>
    </Dialog>
  );
};

export default NameDialog;
