import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { zodResolver } from "@hookform/resolvers/zod";
import { correctionSchema } from "@nurse-call/models";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { Timeline } from "@/components/advanced/history/Timeline.component";
import { formatInZone } from "@/lib/time/format";
import { useFormWrite } from "@/services/api/useWrite";
import {
  joinParts,
  recordTimelineValues,
  recordTitle,
} from "@/services/reports/report-wording";
import { addCorrection, useRecordTimeline } from "@/services/reports/useReport";
import { useMember } from "@/services/accounts/session.store";
import {
  RecordBadges,
  recordTimes,
  type RecordProps,
} from "./RecordRow.component";

type RecordSheetProps = RecordProps & { onClose: () => void };

function CorrectionSheet({ type, record, onClose }: RecordSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { type, recordId: record.id, text: "" },
  });
  const { isDirty } = form.formState;
  const { submit, busy } = useFormWrite(form, addCorrection, onClose);

  return (
    <Sheet
      open
      title={recordTitle(type, record)}
      onClose={onClose}
      unsaved={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t("reports.correction.save")}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t("reports.correction.label")}
        hint={t("reports.correction.hint")}
        multiline
        autoFocus
      />
    </Sheet>
  );
}

export function RecordSheet({ onClose, ...props }: RecordSheetProps) {
  const { type, record } = props;
  const { t } = useTranslation();
  const { timeZone } = useMember().site;
  const timeline = useRecordTimeline(record.id);
  const [correcting, setCorrecting] = useState(false);

  if (correcting)
    return <CorrectionSheet {...props} onClose={() => setCorrecting(false)} />;
  return (
    <Sheet
      open
      title={recordTitle(type, record)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={PencilSimpleIcon}
          label={t("reports.correction.start")}
          onPress={() => setCorrecting(true)}
        />
      }
    >
      <View className="gap-2">
        <RecordBadges {...props} />
        <Text variant="caption" colour="muted">
          {joinParts(
            formatInZone(record.createdAt, timeZone, "EEE d MMM yyyy, HH:mm"),
            record.wardName,
            recordTimes(props)
          )}
        </Text>
      </View>
      <Section title={t("reports.records.timeline")}>
        <QueryState query={timeline}>
          {(events) => (
            <Timeline events={events} valuesOf={recordTimelineValues} />
          )}
        </QueryState>
      </Section>
    </Sheet>
  );
}
