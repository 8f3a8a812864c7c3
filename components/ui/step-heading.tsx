import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StateHeading, type StateHeadingProps } from "@/components/ui/state-heading";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

/** Opens one step of a task such as signing in or importing, and announces it. */
export function StepHeading(props: StateHeadingProps): ReactElement {
  useAnnouncement(props.title);
  return (
    <View style={styles.padding}>
      <StateHeading {...props} circleSize={68} />
    </View>
  );
}

const styles = StyleSheet.create({ padding: { padding: SPACING.sm } });
