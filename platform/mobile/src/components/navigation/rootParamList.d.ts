import type { StackRoutes } from './types';

declare global {
  namespace ReactNavigation {
    // Gives useNavigation() the app's routes.
    interface RootParamList extends StackRoutes {}
  }
}
