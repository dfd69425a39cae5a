import type { RosterImportResult } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/basic/Card.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { Tick } from "@/components/basic/Tick.component";
import { wordAnswer } from "@/lib/i18n/phrases";

interface DifferencesProps {
  differences: RosterImportResult["differences"];
  keepIds: readonly string[];
  onToggle: (entryId: string) => void;
}

export function Differences({
  differences: { changed, removed, items },
  keepIds,
  onToggle,
}: DifferencesProps) {
  const { t } = useTranslation();
  const unlisted = changed + removed - items.length;
  if (items.length === 0) return null;
  return (
    <Section title={t("importing.differences.title")}>
      <Text variant="caption" colour="muted">
        {t("importing.differences.help")}
      </Text>
      {items.map((difference) => {
        const { entryId, kind } = difference;
        const isApplied = !keepIds.includes(entryId);
        return (
          <ListRow
            key={entryId}
            title={t(`importing.differences.${kind}`)}
            role="checkbox"
            aria-checked={isApplied}
            trailing={<Tick checked={isApplied} />}
            onPress={() => onToggle(entryId)}
          >
            <Text variant="caption">{wordAnswer(difference)}</Text>
            {!isApplied && (kind === "swapped" || kind === "moved") && (
              <Text variant="captionStrong" colour="warningText">
                {t("importing.differences.both")}
              </Text>
            )}
          </ListRow>
        );
      })}
      {unlisted > 0 && (
        <Text variant="label" colour="warningText">
          {t("importing.differences.more", { count: unlisted })}
        </Text>
      )}
    </Section>
  );
}
