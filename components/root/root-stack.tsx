import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { FirstVisitSeal } from "@/components/visit-editor/first-visit-seal";
import { useDraftRecovery } from "@/hooks/visit-editor/use-draft-recovery";

const MODAL_ROUTES = [
  "visit-editor",
  "shrine-picker",
  "custom-shrine-editor",
  "sign-in",
  "photo-viewer",
  "shrine/[id]/driver-card",
];

export function RootStack(): ReactElement {
  useDraftRecovery();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: "fullScreenModal" }} />
        ))}
      </Stack>
      <FirstVisitSeal />
    </>
  );
}
