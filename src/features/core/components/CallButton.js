import { useDispatch } from 'react-redux';
import IconButton from '../../../components/controls/IconButton';
import { useLocale } from '../../../i18n/locale';
import { callPhone } from '../deviceActions';

const CallButton = ({ name, phone }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();

  return (
    <IconButton
      icon="phone-outline"
      color="accentText"
      label={t('common.callPerson', { name })}
      isDisabled={phone === null}
      onPress={() => dispatch(callPhone(phone))}
    />
  );
};

export default CallButton;
