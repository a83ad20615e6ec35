import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/services/services";
import { createStores } from "@/stores/createStores";

import { App } from "./App";

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const stores = createStores(services);
  registerRootComponent(() => <App services={services} stores={stores} />);
}
