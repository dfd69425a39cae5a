import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Chip } from "@/components/basic/Chip.component";
import { useWards } from "@/services/directory/useDirectory";
import { useOwnShifts } from "@/services/shifts/useOnShift";
import { useRoomsById } from "@/services/shifts/useRoomSummary";

const WHOLE_SITE_UP_TO_WARDS = 4;

/** A small site opens whole, and a large one on the lead's own ward. */
export function useWardFilter() {
  const wards = (useWards().data ?? []).filter(({ active }) => active);
  const [own] = useOwnShifts() ?? [];
  const roomsById = useRoomsById();
  const [chosenId, choose] = useState<string | null>();
  const ownId = own?.wardId ?? roomsById.get(own?.roomIds[0] ?? "")?.wardId;
  const usualId =
    wards.length > WHOLE_SITE_UP_TO_WARDS ? (ownId ?? wards[0]?.id) : null;
  const wardId = chosenId === undefined ? usualId : chosenId;
  return { wards, ward: wards.find(({ id }) => id === wardId), choose };
}

export function WardFilter({
  wards,
  ward,
  choose,
}: ReturnType<typeof useWardFilter>) {
  const { t } = useTranslation();
  if (wards.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("roster.ward")}
      className="max-w-full shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      <Chip
        label={t("roster.allWards")}
        selected={!ward}
        onPress={() => choose(null)}
      />
      {wards.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === ward?.id}
          onPress={() => choose(id)}
        />
      ))}
    </ScrollView>
  );
}
