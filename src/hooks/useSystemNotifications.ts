import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import type { RootRoutes } from '../navigation/routes';
import { selectUnreadNotifications } from '../redux/selectors/notifications';
import { selectHasPulled } from '../redux/selectors/sync';
import { updateSystemNotifications } from '../redux/thunks/notifications';
import { reconcileReminders } from '../redux/thunks/reminders';
import { syncNow } from '../redux/thunks/sync';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Keeps the system's notifications synchronized with the records, and syncs on each push message. */
export function useSystemNotifications(): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const unreadNotifications = useAppSelector(selectUnreadNotifications);
  const hasPulled = useAppSelector(selectHasPulled);

  const updateNotifications = useCallback(() => {
    const route = navigation?.isReady() ? navigation.getCurrentRoute() : undefined;
    const isReading = route?.name === 'TaskDetail' && AppState.currentState !== 'background';
    const taskId = isReading ? (route.params as RootRoutes['TaskDetail']).taskId : undefined;
    return dispatch(updateSystemNotifications(taskId));
  }, [dispatch, navigation]);

  useEffect(
    () => void updateNotifications(),
    [updateNotifications, unreadNotifications, hasPulled],
  );

  useEffect(
    () => navigation?.addListener('state', updateNotifications),
    [navigation, updateNotifications],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', updateNotifications);
    return () => subscription.remove();
  }, [updateNotifications]);

  useEffect(() => {
    const unsubscribe = pushGateway.onMessage(async () => {
      await dispatch(syncNow());
      // Awaited here because a background fetch may end before any effect runs.
      await Promise.all([updateNotifications(), dispatch(reconcileReminders())]);
    });
    void pushGateway.register();
    return unsubscribe;
  }, [dispatch, pushGateway, updateNotifications]);
}
