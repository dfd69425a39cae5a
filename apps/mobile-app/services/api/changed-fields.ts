/** Any of the fields, at any depth. A list is one field. */
export type Changes<Values> = Values extends readonly unknown[]
  ? Values
  : Values extends object
    ? { [Name in keyof Values]?: Changes<Values[Name]> }
    : Values;

function isGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function changeIn(value: unknown, earlier: readonly unknown[]): unknown {
  if (!isGroup(value)) {
    const text = JSON.stringify(value);
    const isSame = earlier.every((other) => JSON.stringify(other) === text);
    return isSame ? undefined : value;
  }
  const changes = Object.entries(value).flatMap(([name, field]) => {
    const change = changeIn(
      field,
      earlier.map((other) => (isGroup(other) ? other[name] : undefined))
    );
    return change === undefined ? [] : [[name, change]];
  });
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

/** The fields of `values` that differ from any of the `earlier` ones. */
export function changedFields<Values>(
  values: Values,
  earlier: readonly unknown[]
): Changes<Values> {
  return (changeIn(values, earlier) ?? {}) as Changes<Values>;
}
