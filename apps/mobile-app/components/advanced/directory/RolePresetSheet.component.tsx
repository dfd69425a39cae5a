import {
  ROLE_PRESET_KEYS,
  type PresetStep,
  type RolePresetKey,
} from "@nurse-call/models";
import { HospitalIcon } from "phosphor-react-native/src/icons/Hospital";
import { HouseLineIcon } from "phosphor-react-native/src/icons/HouseLine";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import type { Tone } from "@/components/basic/tones";
import { roleIcon } from "@/lib/theme/role-icons";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/services/api/useWrite";
import { applyRolePreset } from "@/services/directory/directory-writes";
import { describeDuties } from "@/services/directory/duty-wording";
import { useRolePresets } from "@/services/directory/useSetup";

const ICONS = { care_home: HouseLineIcon, hospital: HospitalIcon };

const TONES: Record<PresetStep["effect"], Tone> = {
  add: "success",
  change: "warning",
  reactivate: "warning",
  none: "neutral",
};

function Step({ effect, name, iconKey, duties, replaces }: PresetStep) {
  const { t } = useTranslation();
  const none = t("setup.duties.none");
  return (
    <ListRow
      title={name}
      subtitle={describeDuties(duties) || none}
      icon={roleIcon(iconKey)}
    >
      {replaces && (
        <Text variant="caption" colour="warningText">
          {t("setup.presets.was", { duties: describeDuties(replaces) || none })}
        </Text>
      )}
      <Badge tone={TONES[effect]} label={t(`setup.presets.effect.${effect}`)} />
    </ListRow>
  );
}

export function RolePresetSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<RolePresetKey | null>(null);
  const query = useRolePresets();
  const plan = query.data?.find((one) => one.preset === preset);
  const isInPlace = plan?.steps.every(({ effect }) => effect === "none");
  const apply = useWrite(applyRolePreset, {
    onDone() {
      showToast(t("setup.presets.applied"), "success");
      onClose();
    },
  });

  return (
    <Sheet
      open
      title={t("setup.presets.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("setup.presets.apply")}
          subject={JSON.stringify(plan)}
          busy={apply.isPending}
          disabled={!plan || isInPlace}
          onPress={() =>
            plan && apply.mutate({ preset: plan.preset, seen: plan.steps })
          }
        />
      }
    >
      <IconChoice
        label={t("setup.presets.title")}
        columns={2}
        choices={ROLE_PRESET_KEYS.map((value) => ({
          value,
          label: t(`setup.presets.name.${value}`),
          icon: ICONS[value],
        }))}
        value={preset}
        onChoose={setPreset}
      />
      {isInPlace ? (
        <Banner tone="success" title={t("setup.presets.inPlace")} />
      ) : (
        <Text variant="caption" colour="muted">
          {plan
            ? t("setup.presets.keeps", { count: plan.steps.length })
            : t("setup.presets.choose")}
        </Text>
      )}
      {preset && (
        <QueryState query={query}>
          {() => (
            <View className="gap-2">
              {plan?.steps.map((step) => (
                <Step key={step.name} {...step} />
              ))}
            </View>
          )}
        </QueryState>
      )}
    </Sheet>
  );
}
