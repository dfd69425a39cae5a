import { unwrap } from "@/services/api/api";

type Answer = Parameters<typeof unwrap>[0];

interface RecordRoutes<Json> {
  $post: (request: { json: Json }) => Answer;
  ":id": { $patch: (request: { param: { id: string }; json: Json }) => Answer };
}

/** Changes `record`, or with none adds one. */
export async function saveRecord<Json>(
  routes: RecordRoutes<NoInfer<Json>>,
  record: { id: string } | undefined,
  json: Json
): Promise<void> {
  await unwrap(
    record
      ? routes[":id"].$patch({ param: { id: record.id }, json })
      : routes.$post({ json })
  );
}
