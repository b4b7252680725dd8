import { useEffect, useState } from 'react';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useServices } from '../core/services';

/**
 * Shows the import screen for each file opened with the app. Every screen above the competition
 * list closes first, so none is open on a competition that the import replaces. A form with changes
 * asks before it closes; if it stays open, the file waits for the next navigation.
 */
export const useOpenedFiles = navigationRef => {
  const { subscribeToOpenedFiles } = useServices();
  const { dismissOverlays } = useOverlay();
  const [pendingSource, setPendingSource] = useState(null);

  useEffect(
    () => subscribeToOpenedFiles(url => setPendingSource({ type: 'file', url })),
    [subscribeToOpenedFiles],
  );

  useEffect(() => {
    if (pendingSource === null) {
      return undefined;
    }
    const showImportScreen = () => {
      if (navigationRef.getCurrentRoute().params?.source === pendingSource) {
        setPendingSource(null);
        return;
      }
      const [listRoute] = navigationRef.getRootState().routes;
      const importRoute = { name: 'ImportBackup', params: { source: pendingSource } };
      navigationRef.reset({ index: 1, routes: [listRoute, importRoute] });
    };
    dismissOverlays();
    showImportScreen();
    return navigationRef.addListener('state', showImportScreen);
  }, [dismissOverlays, navigationRef, pendingSource]);
};
