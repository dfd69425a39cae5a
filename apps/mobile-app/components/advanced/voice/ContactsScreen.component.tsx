import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import type { VoiceCallTarget } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { List } from "@/components/basic/List.component";
import { matchesSearch } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Tabs } from "@/components/basic/Tabs.component";
import { SearchField } from "@/components/basic/TextField.component";
import { roleIcon } from "@/lib/theme/role-icons";
import { contactRows, type ContactRow } from "@/services/voice/contact-rows";
import { useIsShown } from "@/services/messages/useIsShown";
import { useContacts } from "@/services/voice/useVoiceCalls";
import { DialRow } from "./DialRow.component";
import { ListWarning } from "./MicrophoneWarning.component";

function Contact({ row }: { row: ContactRow }) {
  const { t } = useTranslation();
  const isPerson = row.targetType === "person";
  const count = row.reachableCount;
  const reach =
    count === 0 ? "unreachable" : isPerson ? "reachable" : "someReachable";
  return (
    <DialRow
      other={row}
      subtitle={row.detail}
      className="mb-2"
      leading={
        isPerson ? (
          <Avatar name={row.name} />
        ) : (
          <IconBadge icon={row.iconKey ? roleIcon(row.iconKey) : BedIcon} />
        )
      }
    >
      {(isPerson || row.isHeld) && (
        <Badge
          tone={count > 0 ? "success" : "neutral"}
          label={t(`voice.contacts.${reach}`, { count })}
        />
      )}
    </DialRow>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<VoiceCallTarget["targetType"]>("person");
  const [search, setSearch] = useState("");
  const contacts = useContacts(useIsShown());
  const rows = contacts.data ? contactRows(contacts.data, tab) : [];
  const none =
    rows.length > 0
      ? { title: t("common.noMatches") }
      : {
          title: t("voice.contacts.empty"),
          body: t("voice.contacts.emptyBody"),
        };

  return (
    <Screen title={t("voice.contacts.title")} scroll={false}>
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: "person", label: t("voice.contacts.people") },
          { value: "role", label: t("voice.contacts.roles") },
          { value: "assignment", label: t("voice.contacts.assignments") },
        ]}
      />
      <SearchField
        label={t("common.search")}
        value={search}
        onChangeText={setSearch}
      />
      <List
        key={tab}
        data={rows.filter(({ name, keywords }) =>
          matchesSearch(search, name, keywords)
        )}
        keyExtractor={(row) => row.targetId}
        renderItem={({ item }) => <Contact row={item} />}
        ListHeaderComponent={<ListWarning />}
        ListEmptyComponent={
          <QueryState query={contacts}>
            {() => <EmptyState icon={AddressBookIcon} {...none} />}
          </QueryState>
        }
      />
    </Screen>
  );
}
