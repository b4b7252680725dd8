import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { joinParagraphs } from '../../utils/plainText';
import { loadCompetition } from '../core/competitionDataSlice';
import { joinDetails } from '../core/labels';
import { selectCompetitions } from './competitionListSlice';
import { deleteCompetition } from './competitionThunks';

/** The actions on a whole competition that the list, the forms and the hub share. */
export const useCompetitionActions = () => {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useOverlay();

  const openCompetition = (competitionId, routeName = 'Hub') => {
    if (dispatch(loadCompetition(competitionId))) {
      navigation.navigate(routeName);
    }
  };

  /** Replaces the form, and the hub of any other competition, with the new competition's hub. */
  const openNewCompetition = competitionId => {
    const [listRoute] = navigation.getState().routes;
    const routes = dispatch(loadCompetition(competitionId))
      ? [listRoute, { name: 'Hub' }]
      : [listRoute];
    navigation.reset({ index: routes.length - 1, routes });
  };

  const handleDelete = async ({ id, name, date }) => {
    const isImportedCopy = selectCompetitions(store.getState()).some(
      listed => listed.id === id && listed.isImportedCopy,
    );
    const isConfirmed = await confirmAction({
      title: t('competition.deleteTitle', { name }),
      message: joinParagraphs([
        joinDetails(formatDate(date), isImportedCopy && t('competition.importedCopy')),
        t('competition.deleteMessage'),
      ]),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && dispatch(deleteCompetition({ competitionId: id })).isSaved) {
      navigation.popTo('CompetitionList');
    }
  };

  const getMenuItems = competition => [
    {
      icon: 'content-copy',
      label: t('competition.duplicate'),
      onPress: () => openCompetition(competition.id, 'DuplicateCompetition'),
    },
    {
      icon: 'account-arrow-right-outline',
      label: t('backup.handOver'),
      onPress: () => openCompetition(competition.id, 'Handover'),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => handleDelete(competition),
    },
  ];

  return { openCompetition, openNewCompetition, getMenuItems };
};
