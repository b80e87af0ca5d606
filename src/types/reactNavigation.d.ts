import type { MainStackParamList, TabParamList } from '../navigation/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParamList, TabParamList {}
  }
}
