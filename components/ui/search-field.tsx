import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type SearchFieldProps = {
  label: string;
  placeholder: string;
  /** The field follows this only when it becomes empty: a controlled value breaks iOS's IME. */
  text: string;
  autoFocus?: boolean;
  isBusy?: boolean;
  onChangeText(text: string): void;
};

export function SearchField({
  label,
  placeholder,
  text,
  autoFocus,
  isBusy = false,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [initialText] = useState(text);

  useEffect(() => {
    if (text === "") inputRef.current?.clear();
  }, [text]);

  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator aria-label={t("list.searching")} color={colors.textSecondary} />
        ) : (
          <Icon name="magnify" color="textSecondary" />
        )}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        defaultValue={initialText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.3}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== "" && (
        <Touchable
          aria-label={t("common.clearText")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  icon: { width: 22, alignItems: "center" },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: TYPOGRAPHY.row.fontSize },
  clearButton: { alignItems: "center", justifyContent: "center" },
});
