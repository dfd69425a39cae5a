import { idSchema } from "@nurse-call/models";
import type { Handler, TypedResponse } from "hono";
import type { z } from "zod";
import { notFound, notSignedIn } from "../rules/refusal";
import type {
  Caller,
  Context,
  KeyHolder,
  Member,
} from "../services/engine/context";
import { idempotencyOf } from "../services/engine/fingerprint";
import type { AppEnv, Http } from "./http";
import { readJsonBody } from "./request-body";
import { validated } from "./validation";

export interface EndpointSpec<
  Body = z.ZodType | undefined,
  Query = z.ZodType | undefined,
  Answer = z.ZodType | undefined,
> {
  summary: string;
  body?: Body;
  /** For a body that is not JSON. What it returns is checked against `body`. */
  readBody?: (http: Http) => Promise<unknown>;
  query?: Query;
  /** The allow-list for the JSON answer. Without one, the handler makes the response itself. */
  answer?: Answer;
  status?: 200 | 201;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface Call<Who, Body, Query> {
  context: Context<Who>;
  body: Parsed<Body>;
  query: Parsed<Query>;
  /** The path's `:id`. */
  id: string;
  http: Http;
}

type Result<Answer> = Answer extends z.ZodType ? z.input<Answer> : Response;

/** What Hono's typed client reads from a route. */
type TypedHandler<Body, Query, Answer> = Handler<
  AppEnv,
  string,
  {
    in: (Body extends z.ZodType ? { json: z.input<Body> } : unknown) &
      (Query extends z.ZodType
        ? { query: { [Key in keyof z.input<Query>]: string } }
        : unknown) &
      object;
  },
  Promise<
    Answer extends z.ZodType
      ? TypedResponse<z.output<Answer>, 200 | 201, "json">
      : Response
  >
>;

/** Each handler's spec, from which the API's description is generated. */
export const endpointSpecs = new WeakMap<object, EndpointSpec>();

function endpointFor<Who>(callerOf: (caller: Caller | undefined) => Who) {
  return <
    Body extends z.ZodType | undefined = undefined,
    Query extends z.ZodType | undefined = undefined,
    Answer extends z.ZodType | undefined = undefined,
  >(
    spec: EndpointSpec<Body, Query, Answer>,
    handle: (
      call: Call<Who, Body, Query>
    ) => Result<Answer> | Promise<Result<Answer>>
  ) => {
    const handler = async (http: Http) => {
      const caller = callerOf(http.get("caller"));
      const { method, path } = http.req;
      const id = http.req.param("id");
      if (id !== undefined && !idSchema.safeParse(id).success)
        throw notFound("record");

      const body =
        spec.body &&
        validated(spec.body, await (spec.readBody ?? readJsonBody)(http));
      const query = spec.query && validated(spec.query, http.req.query());
      const key =
        method === "GET" || caller === null
          ? undefined
          : http.req.header("Idempotency-Key");
      const idempotency =
        key === undefined
          ? undefined
          : idempotencyOf(key, method, path, query ? [body, query] : body);

      const context = { engine: http.env.engine, caller, idempotency };
      const result = await handle({
        context,
        body,
        query,
        id: id ?? "",
        http,
      } as Call<Who, Body, Query>);
      return spec.answer
        ? http.json(spec.answer.parse(result) as object, spec.status ?? 200)
        : result;
    };
    endpointSpecs.set(handler, spec);
    return handler as TypedHandler<Body, Query, Answer>;
  };
}

/** A controller for signed-in members: validate, call one service, answer. */
export const endpoint = endpointFor<Member>((caller) => {
  if (caller?.kind !== "member") throw notSignedIn();
  return caller;
});

/** The same for a call point or a wall board. */
export const deviceEndpoint = endpointFor<KeyHolder>((caller) => {
  if (!caller || caller.kind === "member") throw notSignedIn();
  return caller;
});

/** The same for anyone. */
export const openEndpoint = endpointFor<null>(() => null);

/** A list that is never long enough to need pages. */
export function whole<Item>(items: Item[]): {
  items: Item[];
  nextCursor: null;
} {
  return { items, nextCursor: null };
}
