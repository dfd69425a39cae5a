type Stored<Value> = Value extends boolean
  ? number
  : Value extends object
    ? string
    : Value;

/** A record as both databases hold it: 0 or 1 for a boolean, JSON text for a list or object. */
export type Row<Subject> = { [Field in keyof Subject]: Stored<Subject[Field]> };
