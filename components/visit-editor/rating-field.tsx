import { clamp, range } from "es-toolkit";
import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Star } from "@/components/ui/rating-stars";
import { Touchable } from "@/components/ui/touchable";
import { FieldRow } from "@/components/visit-editor/field-row";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useVisitField, type VisitFieldProps } from "@/hooks/visit-editor/use-visit-field";
import { MAX_RATING } from "@/model/visit";

/** In a narrower window, full-size stars would touch the label. */
const MIN_REGULAR_WIDTH = 360;

/** The label is the screen reader's adjustable control, and each star is a radio button. */
export function RatingField({ control }: VisitFieldProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const { value, error, onChange } = useVisitField(control, "rating");

  function selectRating(rating: number): void {
    void selectionAsync();
    onChange(clamp(rating, 1, MAX_RATING));
  }

  return (
    <FieldRow error={error}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("visit.field.rating")}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={value}
        aria-valuetext={value ? t("rating.value", { rating: value }) : t("visit.field.notRated")}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectRating(nativeEvent.actionName === "increment" ? value + 1 : value - 1)
        }
        style={styles.label}
      >
        <AppText variant="row">{t("visit.field.rating")}</AppText>
      </View>
      <View role="radiogroup" style={[styles.stars, isNarrow && styles.narrowStars]}>
        {range(1, MAX_RATING + 1).map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t("rating.value", { rating })}
            aria-checked={rating === value}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Star isFilled={rating <= value} size={isNarrow ? 28 : 32} />
          </Touchable>
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  // The targets are wider than their glyphs; the margin aligns the last glyph with the date.
  stars: { flexDirection: "row", marginRight: -SPACING.sm },
  narrowStars: { marginRight: -SPACING.md },
  star: { alignItems: "center", justifyContent: "center" },
});
