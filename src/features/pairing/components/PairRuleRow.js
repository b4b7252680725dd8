import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import IconTile from '../../../components/display/IconTile';
import RecordRow from '../../../components/list/RecordRow';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { playsGolf } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { getPairName } from '../pairingLabels';
import { deletePairRule } from '../pairingThunks';

const KIND_ICONS = { together: 'link-variant', apart: 'arrow-split-vertical' };

const PairRuleRow = ({ rule: { id, kind, players } }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pairName = getPairName(t, players);
  const detail = joinDetails(
    t(`pairing.ruleKinds.${kind}`),
    !players.every(playsGolf) && t('pairing.ruleInactive'),
  );
  return (
    <RecordRow
      name={pairName}
      hint={detail}
      onEdit={() => navigation.navigate('PairRuleForm', { id })}
      onDelete={() => dispatch(deletePairRule({ id }))}
    >
      <IconTile icon={KIND_ICONS[kind]} />
      <LabelWithDetail label={pairName} detail={detail} />
    </RecordRow>
  );
};

export default memo(PairRuleRow);
