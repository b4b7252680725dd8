import CustomFieldFormScreen from './screens/CustomFieldFormScreen';
import CustomFieldsScreen from './screens/CustomFieldsScreen';

export default { CustomFields: CustomFieldsScreen, CustomFieldForm: CustomFieldFormScreen };
