import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type CardProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A padded card for free content. */
export function Card({ style, children }: CardProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]}>{children}</View>;
}

/** A card of rows with a separator between each two. */
export function CardGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a `CardGroup`, for virtualized lists, which render rows separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
      {!isLast && <Separator />}
    </View>
  );
}

export function Separator(): ReactElement {
  const colors = useColors();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.separator }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md, overflow: "hidden" },
  group: { padding: 0, gap: 0 },
  segment: { overflow: "hidden" },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
