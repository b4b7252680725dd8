import CompetitionListScreen from './screens/CompetitionListScreen';
import DuplicateCompetitionScreen from './screens/DuplicateCompetitionScreen';
import EditCompetitionScreen from './screens/EditCompetitionScreen';
import NewCompetitionScreen from './screens/NewCompetitionScreen';

export default {
  CompetitionList: CompetitionListScreen,
  NewCompetition: NewCompetitionScreen,
  EditCompetition: EditCompetitionScreen,
  DuplicateCompetition: DuplicateCompetitionScreen,
};
