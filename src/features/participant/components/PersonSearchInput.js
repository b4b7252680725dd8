import { useSelector } from 'react-redux';
import SearchInput from '../../../components/form/SearchInput';
import { useLocale } from '../../../i18n/locale';
import { selectHasCustomFields } from '../../core/selectors';

const PersonSearchInput = inputProps => {
  const { t } = useLocale();
  const hasFields = useSelector(selectHasCustomFields);

  return (
    <SearchInput
      label={hasFields ? t('participant.searchWithFields') : t('participant.search')}
      {...inputProps}
    />
  );
};

export default PersonSearchInput;
