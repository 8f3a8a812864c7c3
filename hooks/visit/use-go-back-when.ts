import { useEffect, useEffectEvent } from "react";

import { useGoBack } from "@/hooks/use-go-back";

/** Goes back once, after the render in which `shouldGoBack` becomes true. */
export function useGoBackWhen(shouldGoBack: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (shouldGoBack) goBack();
  }, [shouldGoBack]);
}
