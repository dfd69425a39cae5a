/** Makes a role with duties, and gives it to these people beside those that they have. */
export async function addDuty(ward, name: string, duties, holders: string[]) {
  const role = await ward.admin.post("/roles", { name, iconKey: "nurse" });
  const users = await ward.admin.list("/users");
  for (const { id } of holders.map((holder) => ward.people[holder])) {
    const { roleIds } = users.find((user) => user.id === id);
    await ward.admin.patch(`/users/${id}`, { roleIds: [...roleIds, role.id] });
  }
  return ward.admin.patch(`/roles/${role.id}`, duties);
}
