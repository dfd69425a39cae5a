import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { zodResolver } from "@hookform/resolvers/zod";
import { resolveDuressSchema } from "@nurse-call/models";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { showToast } from "@/lib/toast";
import { useFormWrite } from "@/services/api/useWrite";
import { resolveDuress } from "@/services/duress/useDuressActions";

interface ResolveSheetProps {
  eventId: string;
  /** It stays mounted while closed, and so keeps a half-typed note. */
  open: boolean;
  onClose: () => void;
}

export function ResolveSheet({ eventId, ...sheet }: ResolveSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(resolveDuressSchema),
    defaultValues: { note: "" },
  });
  const { submit, busy } = useFormWrite(form, resolveDuress(eventId), () => {
    showToast(t("duress.resolve.done"), "success");
    sheet.onClose();
  });
  return (
    <Sheet
      {...sheet}
      title={t("duress.resolve.title")}
      footer={
        <>
          <Button
            size="critical"
            icon={CheckCircleIcon}
            label={t("duress.resolve.confirm")}
            busy={busy}
            onPress={submit}
          />
          {/* Lowest, so that a thumb that misses the Duress button twice resolves nothing. */}
          <Button
            variant="secondary"
            size="critical"
            label={t("duress.resolve.notYet")}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text colour="muted">{t("duress.resolve.body")}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t("duress.resolve.note")}
        multiline
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
