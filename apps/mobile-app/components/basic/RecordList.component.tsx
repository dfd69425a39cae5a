import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useTextScale } from "@/lib/theme/display";
import { Badge } from "./Badge.component";
import { Button } from "./Button.component";
import type { EmptyStateProps } from "./EmptyState.component";
import type { Glyph } from "./Icon.component";
import { List } from "./List.component";
import { ListRow } from "./ListRow.component";
import { matchesSearch } from "./picking";
import { QueryState } from "./QueryState.component";
import { Screen } from "./Screen.component";
import { Text } from "./Text.component";
import { SearchField } from "./TextField.component";

const SEARCH_FROM = 8;
const COLUMN_WIDTH = 340;
const MOST_COLUMNS = 4;

export interface EditorProps<Item> {
  /** None makes a new one. */
  record?: Item;
  onClose: () => void;
}

interface RecordListProps<Item> {
  title: string;
  addLabel: string;
  query: ComponentProps<typeof QueryState<Item[]>>["query"];
  empty: EmptyStateProps;
  describe: (record: Item) => {
    title: string;
    subtitle?: string;
    icon?: Glyph;
    warning?: string | false;
  };
  renderEditor: (props: EditorProps<Item>) => ReactNode;
  actions?: ReactNode;
}

/** The screen that every kind of set-up record shares: a searchable list, and a sheet to add or edit one. */
export function RecordList<Item extends { id: string; active: boolean }>({
  title,
  addLabel,
  query,
  empty,
  describe,
  renderEditor,
  actions,
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const columns = Math.max(
    1,
    Math.min(MOST_COLUMNS, Math.floor(width / (COLUMN_WIDTH * textScale)))
  );
  const [search, setSearch] = useState("");
  const [editing, setEditing] = useState<{ record?: Item }>();
  const rowsOf = (records: Item[]) =>
    records
      .map((record) => ({ record, ...describe(record) }))
      .filter((row) => matchesSearch(search, row.title, row.subtitle))
      .sort((a, b) => Number(b.record.active) - Number(a.record.active));

  return (
    <Screen
      wide
      title={title}
      scroll={false}
      actions={actions}
      footer={
        <Button
          icon={PlusIcon}
          label={addLabel}
          className="md:self-end"
          onPress={() => setEditing({})}
        />
      }
    >
      {(query.data?.length ?? 0) > SEARCH_FROM && (
        <SearchField
          label={t("common.search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <QueryState query={query} empty={empty}>
        {(records) => (
          <View className="-mx-1 flex-1">
            <List
              data={rowsOf(records)}
              numColumns={columns}
              keyExtractor={({ record }) => record.id}
              ListEmptyComponent={
                <Text colour="muted">{t("common.noMatches")}</Text>
              }
              renderItem={({ item: { record, warning, ...row } }) => (
                <ListRow
                  {...row}
                  className="mx-1 mb-2 grow"
                  onPress={() => setEditing({ record })}
                >
                  {!record.active && <Badge label={t("setup.inactive")} />}
                  {warning && <Badge tone="warning" label={warning} />}
                </ListRow>
              )}
            />
          </View>
        )}
      </QueryState>
      {editing &&
        renderEditor({ ...editing, onClose: () => setEditing(undefined) })}
    </Screen>
  );
}
