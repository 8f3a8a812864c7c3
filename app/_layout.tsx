import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/root/app-providers";
import { FailureScreen } from "@/components/root/failure-screen";
import { RootStack } from "@/components/root/root-stack";
import { StartupGate } from "@/components/root/startup-gate";

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs under a screen that a deep link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen cause="unexpected" onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
