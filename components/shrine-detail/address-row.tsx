import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useShrineAddress } from "@/hooks/shrine/use-shrine-address";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ShrineDetail } from "@/model/shrine";

export function AddressRow({ shrine }: { shrine: ShrineDetail }): ReactElement {
  const { t } = useTranslation();
  const { japanese, romanized } = useShrineAddress(shrine);
  const copying = useMutation({ mutationFn: () => setStringAsync(japanese) });
  useAnnouncement(copying.isSuccess ? t("detail.copied") : null);
  return (
    <ListRow
      icon="map-marker"
      label={japanese}
      description={romanized}
      accessory={
        <Touchable
          aria-label={t("detail.copyAddress")}
          onPress={() => copying.mutate()}
          style={styles.copyButton}
        >
          {copying.isSuccess ? (
            <Icon name="check" size={20} color="accent" />
          ) : (
            <Icon name="content-copy" size={20} color="textSecondary" />
          )}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  copyButton: { alignItems: "center", justifyContent: "center", marginRight: -SPACING.md },
});
