import { MAX_STAFF_ROWS, staffImportResultSchema } from "@nurse-call/models";
import { t } from "i18next";
import { ImportScreen } from "@/components/advanced/import/ImportScreen.component";
import { useRoles } from "@/services/directory/useDirectory";
import { Invitations } from "./Invitations.component";

const HEADER = ["Name", "Username", "Roles", "Lead", "Administrator"];

export function StaffImportScreen() {
  const role = useRoles().data?.find(({ active }) => active);
  return (
    <ImportScreen
      title={t("setup.users.importTitle")}
      help={t("setup.users.importHelp")}
      path="/users/import"
      mostRows={MAX_STAFF_ROWS}
      template={{
        name: "staff.csv",
        rows: [
          HEADER,
          [t("setup.users.templateName"), "", role?.name ?? "", "no", "no"],
        ],
      }}
      schema={staffImportResultSchema}
      addLabel={(count) => t("setup.users.importAdd", { count })}
      renderSaved={({ invitations }) => (
        <Invitations invitations={invitations} />
      )}
    />
  );
}
