import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import { useLocale } from '../../../i18n/locale';
import { copyText } from '../../core/deviceActions';
import { composeSignUpList } from '../compose/composeSignUpList';
import { selectMessageSource } from '../messageSelectors';
import { useMessageFaults } from '../useMessageFaults';

const SignUpListButton = ({ invitation }) => {
  const locale = useLocale();
  const dispatch = useDispatch();
  const source = useSelector(selectMessageSource);
  const { confirmFaults } = useMessageFaults(invitation);

  const handlePress = async () => {
    if (await confirmFaults()) {
      dispatch(copyText(composeSignUpList(locale, source)));
    }
  };

  return (
    <Button
      icon="format-list-numbered"
      label={locale.t('message.signUp.copy')}
      variant="text"
      isCompact
      onPress={handlePress}
    />
  );
};

export default SignUpListButton;
