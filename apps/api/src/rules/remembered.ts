/** Works each text out once. A roster says the same few things thousands of times. */
export function remembered<Value>(
  work: (text: string) => Value
): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, work(text));
    return known.get(text) as Value;
  };
}
