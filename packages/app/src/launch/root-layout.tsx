import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { SystemBars } from "react-native-edge-to-edge";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { OverlayProvider } from "../components/ui/overlay-provider";
import { launchThemeName } from "../styles/launch-theme";
import { useFatalErrorRecovery } from "./fatal-errors";
import { InitializationBoundary } from "./initialization-boundary";
import { AppNavigator } from "./app-navigator";

function createQueryClient(): QueryClient {
  // Most queries read local files, so none may pause while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function RootLayout() {
  useFatalErrorRecovery();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SystemBars style={launchThemeName === "dark" ? "light" : "dark"} />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <OverlayProvider>
            <InitializationBoundary>
              <AppNavigator />
            </InitializationBoundary>
          </OverlayProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
