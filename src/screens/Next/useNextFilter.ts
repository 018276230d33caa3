import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { NextFilter } from '../../domain/next/nextFilter';
import { parseNextParameters, toNextParameters } from '../../domain/next/nextLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { TabRoutes } from '../../navigation/routes';
import { currentContextId, selectCurrentContext } from '../../redux/localValues/currentContext';
import { selectRecords } from '../../redux/selectors/records';

/** The route's parameters hold the filter, except its context, which is the current context. */
export function useNextFilter(): [NextFilter, (changes: Partial<NextFilter>) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Next'>>();
  const { params = {} } = useRoute<RouteProp<TabRoutes, 'Next'>>();
  const filter = useAppSelector(
    (state) =>
      parseNextParameters(params, {
        currentContextId: selectCurrentContext(state)?.id ?? null,
        contextIds: selectRecords(state, 'context').map(({ id }) => id),
        goalIds: selectRecords(state, 'goal').map(({ id }) => id),
      }),
    shallowEqual,
  );

  useEffect(() => {
    if (params.context !== undefined) {
      void dispatch(currentContextId.saveValue(filter.contextId));
      navigation.setParams({ context: undefined });
    }
  }, [dispatch, filter.contextId, navigation, params.context]);

  function updateFilter(changes: Partial<NextFilter>) {
    if (changes.contextId !== undefined) {
      void dispatch(currentContextId.saveValue(changes.contextId));
    }
    navigation.setParams(toNextParameters({ ...filter, ...changes }));
  }

  return [filter, updateFilter];
}
