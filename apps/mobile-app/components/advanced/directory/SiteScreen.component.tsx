import { zodResolver } from "@hookform/resolvers/zod";
import {
  PRIORITIES,
  siteNameSchema,
  siteSettingsSchema,
  timeZoneSchema,
  type Site,
} from "@nurse-call/models";
import { t } from "i18next";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { AskBeforeLeaving } from "@/components/basic/AskBeforeLeaving.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import {
  FormError,
  FormNumberField,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { Grid } from "@/components/basic/Grid.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { outcomeLabel } from "@/lib/i18n/wording";
import { saySavedThen } from "@/lib/say-saved";
import { useMember } from "@/services/accounts/session.store";
import { useFormWrite } from "@/services/api/useWrite";
import { changeSite } from "@/services/directory/directory-writes";
import { OutcomesField } from "./OutcomesField.component";

const formSchema = siteSettingsSchema.extend({
  name: siteNameSchema,
  timeZone: timeZoneSchema,
});
const TIMERS = [
  "escalateAfterSec",
  "deliverWithinSec",
  "completeWithinSec",
] as const;

export function SiteScreen() {
  const { site } = useMember();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: site,
  });
  const { control } = form;
  const { field: outcomes, fieldState } = useController({
    control,
    name: "outcomeCodes",
  });
  const [draft, setDraft] = useState("");
  const { isDirty } = form.formState;
  const { submit, busy } = useFormWrite(
    form,
    changeSite(site.id),
    saySavedThen((saved: Site) => form.reset(saved))
  );

  const addDraft = () => {
    const code = draft.trim();
    if (
      code !== "" &&
      !outcomes.value.map(outcomeLabel).includes(outcomeLabel(code))
    )
      outcomes.onChange([...outcomes.value, code]);
    setDraft("");
  };

  return (
    <Screen
      wide
      title={t("setup.site.title")}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t("common.save")}
            className="md:min-w-40 md:self-end"
            busy={busy}
            onPress={() => {
              addDraft();
              submit();
            }}
          />
        </>
      }
    >
      <Grid minCellWidth={280} maxColumns={2}>
        <FormTextField
          control={control}
          name="name"
          label={t("setup.site.name")}
        />
        <FormTextField
          control={control}
          name="timeZone"
          label={t("setup.site.timeZone")}
          hint={t("setup.site.timeZoneHint")}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Grid>
      <Text colour="muted">{t("setup.site.applies")}</Text>
      {TIMERS.map((timer) => (
        <Section key={timer} title={t(`setup.site.${timer}`)}>
          <Grid
            minCellWidth={130}
            maxColumns={4}
            role="group"
            aria-label={t(`setup.site.${timer}`)}
          >
            {PRIORITIES.map((priority) => (
              <FormNumberField
                key={priority}
                control={control}
                name={`${timer}.${priority}`}
                label={t(`common.priority.${priority}`)}
              />
            ))}
          </Grid>
        </Section>
      ))}
      <Section title={t("setup.site.others")}>
        <Grid minCellWidth={220} maxColumns={3}>
          <FormNumberField
            control={control}
            name="duressRealertSec"
            label={t("setup.site.duressRealertSec")}
          />
          <FormNumberField
            control={control}
            name="ringSec"
            label={t("setup.site.ringSec")}
          />
          <FormNumberField
            control={control}
            name="maxEscalationLevel"
            label={t("setup.site.maxEscalationLevel")}
            hint={t("setup.site.maxEscalationLevelHint")}
          />
        </Grid>
      </Section>
      <OutcomesField
        codes={outcomes.value}
        error={fieldState.error?.message}
        onChange={outcomes.onChange}
        draft={draft}
        onDraft={setDraft}
        onAdd={addDraft}
      />
      {(isDirty || draft !== "") && (
        <AskBeforeLeaving
          title={t("setup.site.unsaved")}
          body={t("setup.site.unsavedBody")}
        />
      )}
    </Screen>
  );
}
