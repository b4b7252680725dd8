import RunSheetItemFormScreen from './screens/RunSheetItemFormScreen';
import RunSheetScreen from './screens/RunSheetScreen';

export default { RunSheet: RunSheetScreen, RunSheetItemForm: RunSheetItemFormScreen };
