import accountsRoutes from '../features/accounts/accountsRoutes';
import backupRoutes from '../features/backup/backupRoutes';
import carRoutes from '../features/car/carRoutes';
import competitionRoutes from '../features/competition/competitionRoutes';
import customFieldRoutes from '../features/customField/customFieldRoutes';
import groupRoutes from '../features/group/groupRoutes';
import hubRoutes from '../features/hub/hubRoutes';
import messageRoutes from '../features/message/messageRoutes';
import pairingRoutes from '../features/pairing/pairingRoutes';
import participantRoutes from '../features/participant/participantRoutes';
import prizeRoutes from '../features/prize/prizeRoutes';
import receptionRoutes from '../features/reception/receptionRoutes';
import rosterRoutes from '../features/roster/rosterRoutes';
import runSheetRoutes from '../features/runSheet/runSheetRoutes';
import settingsRoutes from '../features/settings/settingsRoutes';
import taskRoutes from '../features/task/taskRoutes';

export const ROUTES = {
  ...accountsRoutes,
  ...backupRoutes,
  ...carRoutes,
  ...competitionRoutes,
  ...customFieldRoutes,
  ...groupRoutes,
  ...hubRoutes,
  ...messageRoutes,
  ...pairingRoutes,
  ...participantRoutes,
  ...prizeRoutes,
  ...receptionRoutes,
  ...rosterRoutes,
  ...runSheetRoutes,
  ...settingsRoutes,
  ...taskRoutes,
};
