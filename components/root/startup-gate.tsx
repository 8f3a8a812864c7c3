import type { ReactElement, ReactNode } from "react";

import { FailureScreen } from "@/components/root/failure-screen";
import { LoadingState } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { RuntimeContext } from "@/hooks/runtime/runtime-context";
import { useStartup } from "@/hooks/runtime/use-startup";

/** Renders `children` once the database, the fonts and the language are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const startup = useStartup();
  if (startup.status === "failed") return <FailureScreen cause="startup" onRetry={startup.retry} />;
  if (startup.status === "loading") {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
}
