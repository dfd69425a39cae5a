import { zodResolver } from "@hookform/resolvers/zod";
import {
  typedTimeSchema,
  type Meaning,
  type RosterMatch,
} from "@nurse-call/models";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { ChoiceSheet } from "@/components/advanced/import/ChoiceSheet.component";
import { Button } from "@/components/basic/Button.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { useMatchOptions } from "./useMatchOptions";

const LEFT_OUT = "left_out";
const hoursSchema = z.object({
  startTime: typedTimeSchema,
  endTime: typedTimeSchema,
});

interface MatchSheetProps {
  match: RosterMatch;
  onAnswer: (meaning: Meaning) => void;
  onClose: () => void;
}

function HoursSheet({
  title,
  match: { meaning },
  onAnswer,
  onClose,
}: MatchSheetProps & { title: string }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(hoursSchema),
    defaultValues:
      meaning?.as === "hours" ? meaning : { startTime: "", endTime: "" },
  });
  const submit = form.handleSubmit((hours) => {
    onAnswer({ as: "hours", ...hours });
    onClose();
  });
  return (
    <FormSheet
      title={title}
      form={form}
      save={{ submit: () => void submit(), busy: false }}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        {(["start", "end"] as const).map((side) => (
          <FormTextField
            key={side}
            control={form.control}
            name={`${side}Time`}
            label={t(`importing.field.${side}`)}
            keyboardType="numbers-and-punctuation"
            className="flex-1"
          />
        ))}
      </View>
    </FormSheet>
  );
}

/** Asks what one code or name in a file stands for. */
export function MatchSheet(props: MatchSheetProps) {
  const { t } = useTranslation();
  const { records, wordMeaning } = useMatchOptions();
  const [isTyping, setTyping] = useState(false);
  const { kind, text, meaning } = props.match;
  const title = t(`importing.match.ask.${kind}`, { text });
  if (isTyping) return <HoursSheet {...props} title={title} />;
  return (
    <ChoiceSheet
      title={title}
      options={[
        { value: LEFT_OUT, title: wordMeaning(kind, { as: LEFT_OUT }) },
        ...records[kind],
      ]}
      chosen={meaning?.as === "record" ? meaning.id : meaning?.as}
      onChoose={(id) =>
        props.onAnswer(
          id === LEFT_OUT ? { as: LEFT_OUT } : { as: "record", id }
        )
      }
      onClose={props.onClose}
      footer={
        kind === "shift" && (
          <Button
            variant="secondary"
            label={t("importing.match.otherHours")}
            onPress={() => setTyping(true)}
          />
        )
      }
    />
  );
}
