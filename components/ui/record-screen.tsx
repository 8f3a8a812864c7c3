import type { ReactNode } from "react";

import { StackHeader } from "@/components/ui/headers";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { LoadErrorState, LoadingState } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import type { QueryState } from "@/hooks/use-store-query";

type RecordScreenProps<Data> = {
  query: QueryState<Data | null>;
  isModal?: boolean;
  /** Renders the whole screen, header included. */
  children(data: Data): ReactNode;
};

/** The loading, error and not-found states of a screen about one record, each with a way back. */
export function RecordScreen<Data>({
  query,
  isModal,
  children,
}: RecordScreenProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <StackHeader isModal={isModal} />
      {query.isError ? <LoadErrorState onRetry={() => query.refetch()} /> : <LoadingState />}
    </Screen>
  );
}
