import HandoverScreen from './screens/HandoverScreen';
import ImportBackupScreen from './screens/ImportBackupScreen';
import PartialBackupScreen from './screens/PartialBackupScreen';
import RestoreScreen from './screens/RestoreScreen';

export default {
  Handover: HandoverScreen,
  ImportBackup: ImportBackupScreen,
  PartialBackup: PartialBackupScreen,
  Restore: RestoreScreen,
};
