import { t } from "i18next";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { toggled } from "@/components/basic/picking";
import { FieldError, TextField } from "@/components/basic/TextField.component";
import { outcomeLabel } from "@/lib/i18n/wording";

interface OutcomesFieldProps {
  codes: string[];
  error?: string;
  onChange: (codes: string[]) => void;
  /** Held by the screen, so that Save can take one that was typed and not yet added. */
  draft: string;
  onDraft: (text: string) => void;
  onAdd: () => void;
}

export function OutcomesField({
  codes,
  error,
  onChange,
  draft,
  onDraft,
  onAdd,
}: OutcomesFieldProps) {
  return (
    <Section title={t("setup.site.outcomes")}>
      <ChipGroup>
        {codes.map((code) => (
          <Chip
            key={code}
            icon={XIcon}
            label={outcomeLabel(code)}
            aria-label={t("setup.site.removeOutcome", {
              outcome: outcomeLabel(code),
            })}
            onPress={() => onChange(toggled(codes, code))}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
      <TextField
        label={t("setup.site.newOutcome")}
        hint={t("setup.site.outcomesHint")}
        maxLength={40}
        value={draft}
        onChangeText={onDraft}
        onSubmitEditing={onAdd}
        className="max-w-md"
      />
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t("setup.site.addOutcome")}
        className="self-start"
        disabled={draft.trim() === ""}
        onPress={onAdd}
      />
    </Section>
  );
}
