import {
  addSiteDays,
  copyRosterSchema,
  type RosterQuery,
} from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { DateField } from "@/components/basic/DateField.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { describeError } from "@/lib/errors";
import { useWrite } from "@/services/api/useWrite";
import { mondayOf, spanLabel } from "@/services/roster/roster-layout.rules";
import { useCopyPreview } from "@/services/roster/useRosterPreviews";
import { showToast } from "@/lib/toast";
import { copyRoster } from "@/services/shifts/shift-writes";
import { CopyPreview } from "./CopyPreview.component";

interface CopySheetProps {
  span: RosterQuery;
  wardName: string;
  onCopied: (to: string) => void;
  onClose: () => void;
}

export function CopySheet({
  span,
  wardName,
  onCopied,
  onClose,
}: CopySheetProps) {
  const { t } = useTranslation();
  const { from, days } = span;
  const [date, setDate] = useState(addSiteDays(from, days));
  const [error, setError] = useState<string>();
  const isDate = copyRosterSchema.shape.to.safeParse(date).success;
  const to = isDate && days > 1 ? mondayOf(date) : date;
  const isLater = isDate && to >= addSiteDays(from, days);
  const preview = useCopyPreview({ ...span, to }, isLater);
  const tooSoon =
    isDate && !isLater ? t("phrases.roster.copy_to_later") : undefined;
  const copy = useWrite(copyRoster, {
    onError: (failure) => setError(describeError(failure)),
    onDone({ added, unchanged, skipped }) {
      const parts = [
        t("roster.copy.added", { count: added }),
        unchanged > 0 && t("importing.unchanged", { count: unchanged }),
        skipped > 0 && t("importing.skipped", { count: skipped }),
      ];
      showToast(parts.filter(Boolean).join(" "), added ? "success" : "info");
      onCopied(to);
      onClose();
    },
  });

  return (
    <Sheet
      open
      title={t("roster.copy.title", { span: spanLabel(from, days) })}
      onClose={onClose}
      footer={
        <Button
          label={
            isDate
              ? t("roster.copy.submit", { span: spanLabel(to, days) })
              : t("roster.copy.pick")
          }
          disabled={!isLater || !preview.data?.added}
          busy={copy.isPending}
          onPress={() => copy.mutate({ ...span, to })}
        />
      }
    >
      <Text>{t("roster.copy.body", { ward: wardName })}</Text>
      <DateField
        label={t(days > 1 ? "roster.copy.toWeek" : "roster.copy.toDay")}
        value={date}
        error={error ?? tooSoon}
        onChange={(chosen) => {
          setDate(chosen);
          setError(undefined);
        }}
      />
      {isLater && (
        <QueryState query={preview}>
          {(loaded) => <CopyPreview {...loaded} />}
        </QueryState>
      )}
    </Sheet>
  );
}
