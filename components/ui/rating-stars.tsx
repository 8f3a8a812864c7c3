import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { MAX_RATING } from "@/model/visit";

type StarProps = { isFilled: boolean; size: number };

export function Star({ isFilled, size }: StarProps): ReactElement {
  return (
    <Icon
      name={isFilled ? "star" : "star-outline"}
      size={size}
      color={isFilled ? "rating" : "ratingEmpty"}
    />
  );
}

type RatingStarsProps = { rating: number; size?: number };

/** A read-only rating. */
export function RatingStars({ rating, size = 16 }: RatingStarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("rating.value", { rating })} style={styles.stars}>
      {range(MAX_RATING).map((index) => (
        <Star key={index} isFilled={index < rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: "row" } });
