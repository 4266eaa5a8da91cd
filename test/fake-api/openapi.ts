/** Routes and validators from the server's OpenAPI file, so the fake accepts what the server does. */
import { z } from "zod";

import document from "@/server/openapi.json";

import { createValidationError } from "./errors";

type JsonContent = { content?: { "application/json"?: { schema: object } } };

interface OperationDefinition {
  parameters: { name: string; in: string; required: boolean; schema: object }[];
  requestBody?: JsonContent;
  responses: Record<string, JsonContent>;
  security?: unknown[];
}

export interface Operation extends OperationDefinition {
  /** Such as "PUT /trips/{trip_id}". */
  name: string;
  pathPattern: RegExp;
  successStatus: number;
}

const pathItems = document.paths as unknown as Record<string, Record<string, OperationDefinition>>;

const operations = Object.entries(pathItems)
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, definition]) => ({
      ...definition,
      name: `${method.toUpperCase()} ${path}`,
      pathPattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
      successStatus: Math.min(...Object.keys(definition.responses).map(Number)),
    })),
  )
  // "/trips/totals" must be tried before "/trips/{trip_id}".
  .sort((left, right) => Number(left.name.includes("{")) - Number(right.name.includes("{")));

const validators = new WeakMap<object, z.ZodType>();

function getValidator(schema: object) {
  if (!validators.has(schema)) {
    const text = JSON.stringify({ ...schema, $defs: document.components.schemas });
    const jsonSchema = JSON.parse(text.replaceAll("#/components/schemas/", "#/$defs/"));
    validators.set(schema, z.fromJSONSchema(jsonSchema));
  }
  return validators.get(schema)!;
}

export function findOperation(method: string, pathname: string): Operation | undefined {
  return operations.find(
    ({ name, pathPattern }) => name.startsWith(`${method} `) && pathPattern.test(pathname),
  );
}

/** Returns the messages of the fields that violate `content`'s schema. */
export function findViolations(content: JsonContent | undefined, body: unknown) {
  const schema = content?.content?.["application/json"]?.schema;
  const issues = (schema && getValidator(schema).safeParse(body).error?.issues) ?? [];
  return Object.fromEntries(
    issues.map((issue) => [
      issue.code === "unrecognized_keys" ? issue.keys.join() : issue.path.join("."),
      issue.message,
    ]),
  );
}

/** Converts each parameter to the first of text, number and boolean that its schema accepts. */
export function parseQuery(operation: Operation, searchParams: URLSearchParams) {
  const query: Record<string, unknown> = {};
  for (const { name, in: location, required, schema } of operation.parameters) {
    const text = searchParams.get(name);
    if (location !== "query" || (text === null && !required)) continue;
    const candidates = text === null ? [] : [text, Number(text), text === "true"];
    query[name] = candidates.find((value) => getValidator(schema).safeParse(value).success);
    if (query[name] === undefined) throw createValidationError({ [name]: "Invalid value." });
  }
  return query;
}
