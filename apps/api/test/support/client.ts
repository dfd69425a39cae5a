import assert from "node:assert/strict";
import { Agent, request } from "node:http";
import { buffer } from "node:stream/consumers";

const agent = new Agent({ keepAlive: true, timeout: 2000 });

/** Calls the API over HTTP as one caller. `get`, `post` and `patch` expect success and give the body. */
export class Client {
  constructor(
    private readonly urlOf: () => string,
    public token?: string
  ) {}

  /** A string or Buffer body goes as it is. The answer's `body` is parsed if it is JSON. */
  async send(method: string, path: string, body?, headers = {}) {
    const isRaw = typeof body === "string" || Buffer.isBuffer(body);
    const payload = isRaw || body === undefined ? body : JSON.stringify(body);
    const allHeaders = {
      ...(this.token && { Authorization: `Bearer ${this.token}` }),
      ...(payload !== undefined && {
        "Content-Type": "application/json",
        "Content-Length": Buffer.byteLength(payload),
      }),
      ...headers,
    };
    const response = await new Promise<import("node:http").IncomingMessage>(
      (resolve, reject) => {
        request(
          this.urlOf() + path,
          { method, headers: allHeaders, agent },
          resolve
        )
          .on("error", reject)
          .end(payload);
      }
    );
    const bytes = await buffer(response);
    const isJson =
      response.headers["content-type"]?.includes("json") && bytes.length > 0;
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  get(path: string) {
    return this.#succeed("GET", path);
  }

  async list(path: string) {
    return (await this.get(path)).items;
  }

  post(path: string, body?, headers?) {
    return this.#succeed("POST", path, body, headers);
  }

  patch(path: string, body?, headers?) {
    return this.#succeed("PATCH", path, body, headers);
  }

  /** Expects a refusal, and gives its status beside the error's own fields. */
  async refused(method: string, path: string, body?, headers?) {
    const answer = await this.send(method, path, body, headers);
    assert.ok(answer.status >= 400, `${method} ${path} was not refused`);
    return { status: answer.status, ...answer.body.error };
  }

  async #succeed(method, path, body?, headers?) {
    const answer = await this.send(method, path, body, headers);
    assert.ok(
      answer.status < 300,
      `${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`
    );
    return answer.body;
  }
}

/** A restarted server must not be sent a request on a socket that its forerunner closed. */
export function forgetConnections() {
  agent.destroy();
}
