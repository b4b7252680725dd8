import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import { useLocale } from '../../../i18n/locale';
import { copyText } from '../../core/deviceActions';
import { composeSignUpList } from '../compose/composeSignUpList';
import { selectMessageSource } from '../messageSelectors';
import { useMessageWarnings } from '../useMessageWarnings';

const SignUpListButton = ({ invitation }) => {
  const locale = useLocale();
  const dispatch = useDispatch();
  const source = useSelector(selectMessageSource);
  const { confirmWarnings } = useMessageWarnings(invitation);

  const handlePress = async () => {
    if (await confirmWarnings()) {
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
