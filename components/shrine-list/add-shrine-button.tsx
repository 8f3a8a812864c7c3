import { useRouter } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

type AddShrineButtonProps = Pick<
  ComponentProps<typeof Button>,
  "variant" | "isCompact" | "style"
> & {
  name: string;
  /** The route that follows the editor, in place of the new shrine's page. */
  nextRoute?: "visit-editor";
};

/** Opens the editor of a new shrine with the searched `name`. */
export function AddShrineButton({
  name,
  nextRoute,
  ...buttonProps
}: AddShrineButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      {...buttonProps}
      label={t("customShrine.add")}
      onPress={() =>
        router.navigate({ pathname: "/custom-shrine-editor", params: { name, nextRoute } })
      }
    />
  );
}
