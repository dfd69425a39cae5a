import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportResult,
} from "@nurse-call/models";
import { isTransient } from "@nurse-call/api-client";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { UploadSimpleIcon } from "phosphor-react-native/src/icons/UploadSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { Loading } from "@/components/basic/QueryState.component";
import { goBack, Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { describeError } from "@/lib/errors";
import { toastError } from "@/lib/toast-error";
import { saveTemplate, type Template } from "@/services/import/template";
import type { ImportJob } from "@/services/import/useImport";

interface VerdictProps {
  result: ImportResult;
  /** In place of the number of rows to add. */
  headline?: string;
}

export function Verdict({ result, headline }: VerdictProps) {
  const { t } = useTranslation();
  const { saved, added, unchanged, problems, skipped } = result;
  if (problems.count > 0)
    return (
      <Banner
        tone="danger"
        title={t("importing.problems", { count: problems.count })}
        body={t("importing.problemsBody")}
      />
    );
  const others = [
    unchanged > 0 && t("importing.unchanged", { count: unchanged }),
    skipped.count > 0 && t("importing.skipped", { count: skipped.count }),
    !saved && (added > 0 || headline) && t("importing.notSavedYet"),
  ];
  const rows = t(saved ? "importing.saved" : "importing.ready", {
    count: added,
  });
  return (
    <Banner
      tone={saved ? "success" : "info"}
      title={headline ?? (added > 0 ? rows : t("importing.nothing"))}
      body={others.filter(Boolean).join(" ")}
    />
  );
}

interface ImportScreenProps<
  Result extends ImportResult,
  Choices extends object,
> {
  title: string;
  help: string;
  mostRows?: number;
  template: Template;
  job: ImportJob<Result, Choices>;
  /** The button that saves, if there is anything to save. */
  confirm?: { label: string; choices?: Partial<Choices> };
  /** The preview, or what was saved. */
  children: ReactNode;
}

export function ImportScreen<
  Result extends ImportResult,
  Choices extends object,
>({
  title,
  help,
  mostRows = MAX_IMPORT_ROWS,
  template,
  job,
  confirm,
  children,
}: ImportScreenProps<Result, Choices>) {
  const { t } = useTranslation();
  const { result, fileName, previewError, saveError } = job;
  const error = previewError ?? saveError;

  const action = result?.saved ? (
    <Button label={t("common.done")} onPress={goBack} />
  ) : previewError ? (
    isTransient(previewError) && (
      <Button label={t("importing.checkAgain")} onPress={() => job.choose()} />
    )
  ) : result && job.isChecking ? (
    <Button label={t("importing.checking")} busy disabled />
  ) : (
    confirm &&
    result?.problems.count === 0 && (
      <Button
        label={confirm.label}
        busy={job.isSaving}
        onPress={() => job.save(confirm.choices)}
      />
    )
  );
  const footer = (error ?? action) && (
    <>
      {error && <Banner tone="danger" title={describeError(error)} />}
      {action}
    </>
  );

  return (
    <Screen title={title} subtitle={fileName} footer={footer}>
      {!fileName && (
        <Card>
          <Text>{help}</Text>
          <Text variant="caption" colour="muted">
            {t("importing.limits", {
              megabytes: MAX_IMPORT_MEGABYTES,
              rows: mostRows.toLocaleString("en"),
            })}
          </Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={result ? "secondary" : "primary"}
          icon={UploadSimpleIcon}
          label={t(fileName ? "importing.pickAnother" : "importing.pick")}
          className="grow"
          disabled={job.isChecking || job.isSaving}
          onPress={job.pick}
        />
        {!result && (
          <Button
            variant="secondary"
            icon={DownloadSimpleIcon}
            label={t("importing.template")}
            className="grow"
            onPress={() => void saveTemplate(template).catch(toastError)}
          />
        )}
      </View>
      {job.isChecking && !result && <Loading />}
      {children}
    </Screen>
  );
}
