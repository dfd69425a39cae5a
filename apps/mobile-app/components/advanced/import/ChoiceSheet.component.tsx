import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch } from "@/components/basic/picking";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import { Tick } from "@/components/basic/Tick.component";

const SEARCH_FROM = 15;
const MOST_ROWS = 30;

export interface Choice<Value extends string = string> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface ChoiceSheetProps<Value extends string> {
  title: string;
  options: readonly Choice<Value>[];
  chosen?: Value | null;
  onChoose: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** One tap chooses, and closes it. */
export function ChoiceSheet<Value extends string>({
  options,
  chosen,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matching = options.filter(({ title, subtitle }) =>
    matchesSearch(search, title, subtitle)
  );
  return (
    <Sheet open {...sheet}>
      {options.length > SEARCH_FROM && (
        <SearchField
          label={t("common.search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={sheet.title} className="gap-2">
        {matching.slice(0, MOST_ROWS).map(({ value, ...row }) => (
          <ListRow
            key={value}
            {...row}
            role="radio"
            aria-checked={value === chosen}
            trailing={<Tick checked={value === chosen} />}
            onPress={() => {
              onChoose(value);
              sheet.onClose();
            }}
          />
        ))}
      </View>
      {matching.length > MOST_ROWS && (
        <Text variant="caption" colour="muted">
          {t("common.people.more", { count: matching.length - MOST_ROWS })}
        </Text>
      )}
      {matching.length === 0 && (
        <Text colour="muted">{t("common.noMatches")}</Text>
      )}
    </Sheet>
  );
}

/** A row that shows what is chosen, and opens the sheet to change it. */
export function ChoiceRow<Value extends string>(
  props: Omit<ChoiceSheetProps<Value>, "onClose" | "footer">
) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const current = props.options.find(({ value }) => value === props.chosen);
  return (
    <>
      <ListRow title={props.title} onPress={() => setOpen(true)}>
        <Text colour={current ? "ink" : "warningText"}>
          {current?.title ?? t("importing.reading.choose")}
        </Text>
      </ListRow>
      {isOpen && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
