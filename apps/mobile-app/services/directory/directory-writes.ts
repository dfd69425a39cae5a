import type {
  newAssignmentSchema,
  newRoleSchema,
  newRoomsSchema,
  newShiftSchema,
  newWardSchema,
  rolePresetChoiceSchema,
  roomChangeSchema,
  Site,
  SiteChange,
} from "@nurse-call/models";
import type { z } from "zod";
import { unwrap, type Api } from "@/services/api/api";
import type { Changes } from "@/services/api/changed-fields";
import { DIRECTORY_QUERIES } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";

type Answer = Parameters<typeof unwrap>[0];
type Fields<Schema> = z.output<Schema> & { active: boolean };

interface RecordRoutes<Values> {
  $post: (request: { json: Values }) => Answer;
  ":id": {
    $patch: (request: {
      param: { id: string };
      json: Changes<Values>;
    }) => Answer;
  };
}

/** Changes `record`, or with none adds one. */
function saveRecord<Values>(routesOf: (api: Api) => RecordRoutes<Values>) {
  return (record: { id: string } | undefined): Write<Values> => ({
    send: (json, { api, changed }) =>
      unwrap(
        record
          ? routesOf(api)[":id"].$patch({
              param: { id: record.id },
              json: changed,
            })
          : routesOf(api).$post({ json })
      ),
    refreshes: DIRECTORY_QUERIES,
  });
}

export const saveWard = saveRecord<Fields<typeof newWardSchema>>(
  (api) => api.wards
);
export const saveRole = saveRecord<Fields<typeof newRoleSchema>>(
  (api) => api.roles
);
export const saveShift = saveRecord<Fields<typeof newShiftSchema>>(
  (api) => api.shifts
);
export const saveAssignment = saveRecord<Fields<typeof newAssignmentSchema>>(
  (api) => api.assignments
);

export const addRooms: Write<z.input<typeof newRoomsSchema>> = {
  send: (json, { api }) => unwrap(api.rooms.range.$post({ json })),
  refreshes: DIRECTORY_QUERIES,
};

export const applyRolePreset: Write<z.input<typeof rolePresetChoiceSchema>> = {
  send: (json, { api }) => unwrap(api["role-presets"].apply.$post({ json })),
  refreshes: DIRECTORY_QUERIES,
};

export function changeRoom(
  id: string
): Write<z.output<typeof roomChangeSchema>> {
  return {
    send: (_room, { api, changed: json }) =>
      unwrap(api.rooms[":id"].$patch({ param: { id }, json })),
    refreshes: DIRECTORY_QUERIES,
  };
}

export function changeSite(id: string): Write<SiteChange, Site> {
  return {
    send: (_site, { api, changed: json }) =>
      unwrap(api.sites[":id"].$patch({ param: { id }, json })),
    refreshes: DIRECTORY_QUERIES,
  };
}
