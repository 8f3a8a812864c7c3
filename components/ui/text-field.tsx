import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { Section } from "@/components/ui/section";
import { RADIUS, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

/** Uncontrolled and without `maxLength`, because either breaks Japanese composition on iOS. */
type TextFieldProps = Omit<TextInputProps, "value" | "maxLength"> & {
  ref?: Ref<TextInput>;
  label: string;
  /** A short figure beside the label, such as a character count. */
  detail?: string;
  error?: string;
};

export function TextField({
  label,
  detail,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Section title={label} detail={detail}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // One line cannot wrap, so larger text would hide most of its value.
        maxFontSizeMultiplier={inputProps.multiline ? undefined : 1.5}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.error : colors.card,
          },
          style,
        ]}
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    fontSize: TYPOGRAPHY.row.fontSize,
  },
  multiline: { minHeight: 128, textAlignVertical: "top" },
  error: { paddingHorizontal: SPACING.xs },
});
