import "./i18n/i18next";
import "./styles/unistyles";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";

import type { Services } from "./services/services";
import { ServicesContext } from "./services/services-context";

/** Starts the app on `services`. An entry point can surround it with its own `Wrapper`. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  function App() {
    return (
      <Wrapper>
        <ServicesContext value={services}>
          <ExpoRoot context={require.context("./app")} />
        </ServicesContext>
      </Wrapper>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
