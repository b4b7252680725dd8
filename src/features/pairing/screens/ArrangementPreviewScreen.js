import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { useLocale } from '../../../i18n/locale';
import ArrangementSummary from '../components/ArrangementSummary';
import PreviewGroupCard from '../components/PreviewGroupCard';
import { applyArrangement } from '../pairingThunks';
import { useArrangementRequest } from '../useArrangementRequest';

const INITIAL_CARD_COUNT = 4;

const renderGroup = ({ item }) => <PreviewGroupCard group={item} />;

/** The route parameters are `objective`, `pastGroups` and the first `arrangement`. */
const ArrangementPreviewScreen = ({ navigation, route: { params } }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const requestArrangement = useArrangementRequest();
  const [shownArrangements, setShownArrangements] = useState([params.arrangement]);
  const arrangement = shownArrangements.at(-1);

  const handleTryAnother = () => {
    const { objective, pastGroups } = params;
    const proposal = requestArrangement({
      objective,
      pastGroups,
      rejectedArrangements: shownArrangements,
    });
    if (proposal) {
      setShownArrangements([...shownArrangements, proposal.arrangement]);
    }
  };

  const handleApply = () => {
    if (dispatch(applyArrangement({ arrangement })).isSaved) {
      // Unlike goBack, popTo ends on the same screen after a double tap.
      navigation.popTo('Groups');
    }
  };

  return (
    <Screen title={t('pairing.previewTitle')} variant="form">
      <List
        data={arrangement}
        renderItem={renderGroup}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={<ArrangementSummary arrangement={arrangement} />}
      />
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label={t('pairing.tryAnother')} onPress={handleTryAnother} />
          <Button label={t('pairing.apply')} onPress={handleApply} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

export default ArrangementPreviewScreen;
