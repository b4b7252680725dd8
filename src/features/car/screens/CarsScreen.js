import { useDispatch, useSelector, useStore } from 'react-redux';
import Board from '../../../components/board/Board';
import Tray from '../../../components/board/Tray';
import Button from '../../../components/controls/Button';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { getSearchText } from '../../../domain/participants/personSearch';
import { useLocale } from '../../../i18n/locale';
import { selectNamesakeDetails } from '../../core/participantOptions';
import { selectCarViews, selectUnseatedPlayers } from '../../core/selectors';
import { getSheetMenuItem } from '../../sheet/exportSheet';
import { CAR_LIST } from '../buildCarSheet';
import { getPickupBadge } from '../carOptions';
import { arrangeCars, moveToCar } from '../carThunks';
import CarCard from '../components/CarCard';
import IndependentPlayersLink from '../components/IndependentPlayersLink';
import { getIndependentTravelItem } from '../getIndependentTravelItem';
import { useCarMenus } from '../useCarMenus';

const renderCar = ({ item }) => <CarCard car={item} />;

const CarsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useOverlay();
  const { showMoveMenu } = useCarMenus();
  const cars = useSelector(selectCarViews);
  const unseatedPlayers = useSelector(selectUnseatedPlayers);

  const namesakeDetails = useSelector(selectNamesakeDetails);
  const handleAdd = () => navigation.navigate('CarForm');

  const handleArrange = async () => {
    const { isSaved, result } = dispatch(arrangeCars());
    const restCount = selectUnseatedPlayers(store.getState()).length;
    if (!isSaved || result.freeSeatCount === 0 || restCount === 0) {
      return;
    }
    const shouldSeatRest = await confirmAction({
      title: t('car.seatRestTitle'),
      message: t('car.seatRestMessage', { restCount, freeSeatCount: result.freeSeatCount }),
      confirmLabel: t('car.seatRest'),
      cancelLabel: t('car.notNow'),
    });
    if (shouldSeatRest) {
      dispatch(arrangeCars());
    }
  };

  return (
    <Screen
      title={t('hub.cars')}
      menuItems={[getIndependentTravelItem(t, store), getSheetMenuItem(CAR_LIST, t, store)]}
    >
      {cars.length > 0 && (
        <PillBar>
          <Pill isPrimary label={t('car.arrange')} onPress={handleArrange} />
          <Pill icon="plus" label={t('car.add')} onPress={handleAdd} />
        </PillBar>
      )}
      <Board
        data={cars}
        renderItem={renderCar}
        ListEmptyComponent={
          <EmptyState
            icon="car-outline"
            title={t('car.emptyTitle')}
            message={t('car.emptyMessage')}
          >
            <Button label={t('car.add')} onPress={handleAdd} />
          </EmptyState>
        }
        ListFooterComponent={IndependentPlayersLink}
        onDrop={(participantId, carId) => dispatch(moveToCar({ participantId, carId }))}
        tray={
          <Tray
            title={t('car.trayTitle', { count: unseatedPlayers.length })}
            players={unseatedPlayers}
            getDetail={player => namesakeDetails.get(player.id)}
            getBadge={player => getPickupBadge(t, player)}
            getKeywords={getSearchText}
            onPressPlayer={showMoveMenu}
            onMove={showMoveMenu}
          />
        }
      />
    </Screen>
  );
};

export default CarsScreen;
