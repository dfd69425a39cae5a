import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/lib/time/useSiteTime";
import { useSelfTest } from "@/services/duress/useSelfTest";

export function SelfTest() {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  const { event, busy, send } = useSelfTest();
  return (
    <Section title={t("duress.test.title")}>
      <Button
        variant="secondary"
        icon={ShieldWarningIcon}
        label={t("duress.test.send")}
        busy={busy}
        onPress={send}
      />
      {!event && (
        <Text variant="caption" colour="muted" className="text-center">
          {t("duress.test.hint")}
        </Text>
      )}
      {event?.state === "active" && <Banner title={t("duress.test.waiting")} />}
      {event?.state === "resolved" && (
        <Banner
          tone="success"
          title={t("duress.test.passed", {
            time: siteTime.time(event.createdAt),
          })}
        />
      )}
      {event?.state === "cancelled" && (
        <Banner
          tone="danger"
          title={t("duress.test.failed")}
          body={t("duress.test.failedBody")}
        />
      )}
    </Section>
  );
}
