import EarlierPeopleScreen from './screens/EarlierPeopleScreen';
import PasteRosterScreen from './screens/PasteRosterScreen';
import RosterPreviewScreen from './screens/RosterPreviewScreen';

export default {
  PasteRoster: PasteRosterScreen,
  RosterPreview: RosterPreviewScreen,
  EarlierPeople: EarlierPeopleScreen,
};
