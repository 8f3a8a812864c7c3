import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { useVisitField, type VisitFieldProps } from "@/hooks/visit-editor/use-visit-field";
import { VISIT_TAGS } from "@/model/visit";
import { setTag } from "@/model/visit-draft";

export function TagsField({ control }: VisitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: tags, onChange } = useVisitField(control, "tags");
  return (
    <Section title={t("visit.field.tags")}>
      <ChipGroup>
        {VISIT_TAGS.map((tag) => {
          const isSelected = tags.includes(tag);
          return (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`tag.${tag}`)}
              icon={isSelected ? "check" : undefined}
              isSelected={isSelected}
              onPress={() => onChange(setTag(tags, tag, !isSelected))}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
