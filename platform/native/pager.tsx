import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import PagerView from "react-native-pager-view";

import type { PagerProps } from "@/platform/views";

export function Pager(props: PagerProps): ReactElement {
  const { initialIndex, isScrollEnabled, onIndexChange, children } = props;
  return (
    <PagerView
      style={styles.pager}
      initialPage={initialIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={({ nativeEvent }) => onIndexChange(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
