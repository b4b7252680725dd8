import ArrangementPreviewScreen from './screens/ArrangementPreviewScreen';
import PairRuleFormScreen from './screens/PairRuleFormScreen';
import PairRulesScreen from './screens/PairRulesScreen';

export default {
  ArrangementPreview: ArrangementPreviewScreen,
  PairRules: PairRulesScreen,
  PairRuleForm: PairRuleFormScreen,
};
