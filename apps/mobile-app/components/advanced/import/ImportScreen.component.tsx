import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportResult,
  type RowNotes,
} from "@nurse-call/models";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { UploadSimpleIcon } from "phosphor-react-native/src/icons/UploadSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card, Section } from "@/components/basic/Card.component";
import { Loading } from "@/components/basic/QueryState.component";
import { goBack, Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { describeError } from "@/lib/errors";
import { wordAnswer } from "@/lib/i18n/phrases";
import { toastError } from "@/lib/toast-error";
import { saveTemplate, type Template } from "@/services/import/template";
import { useImport, type ImportOptions } from "@/services/import/useImport";

function RowList({ title, notes }: { title: string; notes: RowNotes }) {
  const { t } = useTranslation();
  const unlisted = notes.count - notes.items.length;
  if (notes.count === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {notes.items.map((note, index) => (
          <View key={index} className="flex-row gap-3">
            <Text variant="captionStrong" className="min-w-14">
              {t("importing.row", { row: note.row })}
            </Text>
            <Text variant="caption" className="flex-1">
              {wordAnswer(note)}
            </Text>
          </View>
        ))}
        {unlisted > 0 && (
          <Text variant="caption" colour="muted">
            {t("importing.more", { count: unlisted })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function Verdict({ result }: { result: ImportResult }) {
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
    !saved && added > 0 && t("importing.notSavedYet"),
  ];
  const headline = saved ? "importing.saved" : "importing.ready";
  return (
    <Banner
      tone={saved ? "success" : "info"}
      title={added > 0 ? t(headline, { count: added }) : t("importing.nothing")}
      body={others.filter(Boolean).join(" ")}
    />
  );
}

interface ImportScreenProps<Result> {
  title: string;
  help: string;
  /** Takes the file as a multipart `file`, and saves it with `?save=true`. */
  path: string;
  mostRows?: number;
  template: Template;
  schema: z.ZodType<Result>;
  addLabel: (count: number) => string;
  /** For a question about how to read the file. An answer checks it again. */
  renderOptions?: (
    result: Result,
    options: ImportOptions,
    onChange: (options: ImportOptions) => void
  ) => ReactNode;
  renderSaved?: (result: Result) => ReactNode;
}

export function ImportScreen<Result extends ImportResult>({
  title,
  help,
  path,
  mostRows = MAX_IMPORT_ROWS,
  template,
  schema,
  addLabel,
  renderOptions,
  renderSaved,
}: ImportScreenProps<Result>) {
  const { t } = useTranslation();
  const job = useImport(path, schema);
  const { result, fileName } = job;
  const isClean = result?.problems.count === 0;

  const footer = result?.saved ? (
    <Button label={t("common.done")} onPress={goBack} />
  ) : isClean && result.added > 0 ? (
    <Button
      label={addLabel(result.added)}
      busy={job.isSaving}
      onPress={job.save}
    />
  ) : undefined;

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
          variant={footer ? "secondary" : "primary"}
          icon={UploadSimpleIcon}
          label={t(fileName ? "importing.pickAnother" : "importing.pick")}
          className="grow"
          disabled={job.isChecking || job.isSaving}
          onPress={job.pick}
        />
        <Button
          variant="secondary"
          icon={DownloadSimpleIcon}
          label={t("importing.template")}
          className="grow"
          onPress={() => void saveTemplate(template).catch(toastError)}
        />
      </View>
      {job.isChecking && <Loading />}
      {job.error && <Banner tone="danger" title={describeError(job.error)} />}
      {result && <Verdict result={result} />}
      {result?.saved && renderSaved?.(result)}
      {result && !result.saved && (
        <>
          {renderOptions?.(result, job.options, job.setOptions)}
          <RowList title={t("importing.toFix")} notes={result.problems} />
          {isClean && (
            <>
              <RowList title={t("importing.leftOut")} notes={result.skipped} />
              <RowList title={t("importing.toAdd")} notes={result.sample} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
