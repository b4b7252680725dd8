import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { version } from '../../../../package.json';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import LinkCard from '../../../components/list/LinkCard';
import AppText from '../../../components/text/AppText';
import SectionHeading from '../../../components/text/SectionHeading';
import { useLocale } from '../../../i18n/locale';
import BackupRows from '../../backup/components/BackupRows';
import DeleteAllDialog from '../components/DeleteAllDialog';
import IconPicker from '../components/IconPicker';
import LanguagePicker from '../components/LanguagePicker';
import { deleteAllData } from '../deleteAllData';

const SettingsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const handleDeleteAll = async () => {
    setIsConfirmingDelete(false);
    if (await dispatch(deleteAllData())) {
      navigation.popTo('CompetitionList');
    }
  };

  return (
    <Screen title={t('common.settings')}>
      <ScrollArea>
        <SectionHeading title={t('settings.language')} />
        <LanguagePicker />
        <SectionHeading title={t('settings.appIcon')} />
        <IconPicker />
        <SectionHeading title={t('settings.data')} />
        <BackupRows />
        <LinkCard
          icon="trash-can-outline"
          label={t('settings.deleteAll')}
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
        <AppText variant="detail" color="secondaryText" align="center">
          {t('settings.version', { version })}
        </AppText>
      </ScrollArea>
      {isConfirmingDelete && (
        <DeleteAllDialog
          onConfirm={handleDeleteAll}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
