import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setApiUrl } from '@/services/client';

import { AppRouter } from './AppRouter';
import { DependenciesContext, type Dependencies } from './dependencies';

export function registerApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();
  setApiUrl(dependencies.apiUrl);
  registerRootComponent(() => (
    <DependenciesContext value={dependencies}>
      <AppRouter />
    </DependenciesContext>
  ));
}
