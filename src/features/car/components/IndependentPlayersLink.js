import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useLocale } from '../../../i18n/locale';
import { formatNames } from '../../core/labels';
import { selectIndependentPlayers } from '../carSelectors';
import { useCarMenus } from '../useCarMenus';

const MAX_PREVIEW_NAME_COUNT = 6;

/** Names those who travel independently, and opens their list. */
const IndependentPlayersLink = () => {
  const locale = useLocale();
  const { showIndependentMenu } = useCarMenus();
  const players = useSelector(selectIndependentPlayers);
  if (players.length === 0) {
    return null;
  }

  const names = formatNames(locale, players.slice(0, MAX_PREVIEW_NAME_COUNT));
  return (
    <LinkCard
      icon="walk"
      label={locale.t('car.independentTitle', { count: players.length })}
      detail={players.length > MAX_PREVIEW_NAME_COUNT ? `${names}…` : names}
      onPress={() => showIndependentMenu(players)}
    />
  );
};

export default IndependentPlayersLink;
