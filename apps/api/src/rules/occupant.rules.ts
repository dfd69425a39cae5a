/** Two labels in one stay are the same patient unless both are given and they differ. */
export function mayBeSamePatient(label: string, other: string): boolean {
  return (
    label === "" ||
    other === "" ||
    label.localeCompare(other, "en", { sensitivity: "base" }) === 0
  );
}
