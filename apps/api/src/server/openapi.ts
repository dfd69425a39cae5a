import { errorSchema } from "@nurse-call/models";
import type { RouterRoute } from "hono/types";
import { z } from "zod";
import { version } from "../lib/version";
import { guardAudiences } from "../controllers/access";
import { endpointSpecs, type EndpointSpec } from "../controllers/endpoint";
import { groupBy } from "../rules/sets";

interface DescribedRoute {
  method: string;
  path: string;
  spec: EndpointSpec;
  /** Who its guard lets in. Without one, anyone may call it. */
  audience?: string;
}

/** Each route that has an endpoint, with the guard in front of it. */
export function describeRoutes(routes: RouterRoute[]): DescribedRoute[] {
  const chains = groupBy(routes, ({ method, path }) => `${method} ${path}`);
  return [...chains.values()].flatMap((chain) => {
    const audience = chain
      .map(({ handler }) => guardAudiences.get(handler))
      .find(Boolean);
    return chain.flatMap(({ method, path, handler }) => {
      const spec = endpointSpecs.get(handler);
      return spec ? [{ method, path, spec, audience }] : [];
    });
  });
}

export function jsonSchemaOf(schema: z.ZodType, io: "input" | "output") {
  const described = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
    override({ zodSchema, jsonSchema }) {
      // The only custom type is an uploaded file's bytes.
      if (zodSchema._zod.def.type === "custom")
        Object.assign(jsonSchema, { type: "string", format: "binary" });
      // The format says the same, more briefly.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  delete described.$schema;
  return described;
}

function parametersOf({ method, path, spec, audience }: DescribedRoute) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string", format: "uuid" },
  }));
  const query = spec.query && jsonSchemaOf(spec.query, "input");
  const inQuery = Object.entries(query?.properties ?? {}).map(
    ([name, schema]) => ({
      name,
      in: "query",
      required: query?.required?.includes(name) ?? false,
      schema,
    })
  );
  const takesKey = method !== "GET" && audience !== undefined;
  const key = { $ref: "#/components/parameters/IdempotencyKey" };
  return [...inPath, ...inQuery, ...(takesKey ? [key] : [])];
}

function content(type: string, schema: z.ZodType, io: "input" | "output") {
  return { [type]: { schema: jsonSchemaOf(schema, io) } };
}

function operationOf(route: DescribedRoute) {
  const { summary, body, readBody, answer, status = 200 } = route.spec;
  const bodyType = readBody ? "multipart/form-data" : "application/json";
  return {
    summary,
    description: route.audience && `For ${route.audience}.`,
    tags: [route.path.split(/[/.]/)[1]],
    security: route.audience ? [{ bearer: [] }] : [],
    parameters: parametersOf(route),
    requestBody: body && {
      required: !body.safeParse({}).success,
      content: content(bodyType, body, "input"),
    },
    responses: {
      [answer ? status : "2XX"]: {
        description: "It succeeded.",
        content: answer && content("application/json", answer, "output"),
      },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

export function openApiDocument(routes: RouterRoute[]): object {
  const byPath = groupBy(describeRoutes(routes), ({ path }) =>
    path.replace(/:(\w+)/g, "{$1}")
  );
  const paths = [...byPath].map(([path, ofPath]): [string, object] => [
    path,
    Object.fromEntries(
      ofPath.map((route) => [route.method.toLowerCase(), operationOf(route)])
    ),
  ]);
  return {
    openapi: "3.1.0",
    info: { title: "Nurse Call", version },
    servers: [{ url: "/" }],
    paths: Object.fromEntries(paths),
    components: {
      securitySchemes: {
        bearer: {
          type: "http",
          scheme: "bearer",
          description: "A sign-in's token, or a call point's or display's key.",
        },
      },
      parameters: {
        IdempotencyKey: {
          name: "Idempotency-Key",
          in: "header",
          description: "A repeat under the same key changes nothing.",
          schema: { type: "string", format: "uuid" },
        },
      },
      responses: {
        Error: {
          description: "It was refused, or it failed.",
          content: content("application/json", errorSchema, "output"),
        },
      },
    },
  };
}
