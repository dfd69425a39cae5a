import type { RowNotes } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { wordAnswer } from "@/lib/i18n/phrases";

export function RowList({ title, notes }: { title: string; notes: RowNotes }) {
  const { t } = useTranslation();
  const unlisted = notes.count - notes.items.length;
  if (notes.count === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {notes.items.map((note, index) => (
          <View key={index} className="flex-row gap-3">
            <Text variant="captionStrong" className="min-w-14">
              {t("importing.row", { row: note.row })}
            </Text>
            <Text variant="caption" className="flex-1">
              {note.sheet ? `${note.sheet}: ` : ""}
              {wordAnswer(note)}
            </Text>
          </View>
        ))}
        {unlisted > 0 && (
          <Text variant="caption" colour="muted">
            {t("importing.more", { count: unlisted })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
