import type { Router, StackNavigationState, NavigationAction } from '@react-navigation/native';
import type { RootStackParamList } from '../shared/navigation/routes';

type RootRouter<Action extends NavigationAction> = Router<StackNavigationState<RootStackParamList>, Action>;

/**
 * The home route is the first registered screen: Tabs while a company is active, otherwise
 * CompanyPicker. When it changes, this router puts it at the bottom of the stack.
 */
export function keepHomeRouteFirst<Action extends NavigationAction>(
  router: RootRouter<Action>,
): Partial<RootRouter<Action>> {
  return {
    getStateForRouteNamesChange(state, options) {
      const homeRoutes = router.getInitialState(options).routes;
      const remainingRoutes = state.routes.filter(
        ({ name }) => options.routeNames.includes(name) && name !== 'CompanyPicker',
      );
      const routes = [...homeRoutes, ...remainingRoutes];
      return router.getStateForRouteNamesChange({ ...state, routes, index: routes.length - 1 }, options);
    },
  };
}
