import { useTranslation } from "react-i18next";
import { Button } from "./Button.component";
import { FullPageNotice } from "./FullPageNotice.component";

export function Crash() {
  const { t } = useTranslation();
  return (
    <FullPageNotice notice="broken">
      <Button onClick={() => location.reload()}>{t("retry")}</Button>
    </FullPageNotice>
  );
}
