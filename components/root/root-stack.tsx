import { Stack } from "expo-router";
import type { ReactElement } from "react";

const MODAL_ROUTES = [
  "visit-editor",
  "shrine-picker",
  "custom-shrine-editor",
  "sign-in",
  "photo-viewer",
  "shrine/[id]/driver-card",
];

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: "fullScreenModal" }} />
      ))}
    </Stack>
  );
}
