import { openWard } from "../support/ward";

const apply = (ward, preset, seen?) =>
  ward.admin.post("/role-presets/apply", { preset, seen });
const planOf = async (ward, key) =>
  (await ward.admin.list("/role-presets")).find(({ preset }) => preset === key)
    .steps;
const effectsOf = (steps) =>
  steps.map(({ name, effect }) => `${effect} ${name}`);

test.each(["care_home", "hospital"])(
  "the %s preset does what it showed, and nothing when it is applied again or twice at once",
  async (preset) => {
    const ward = await openWard();
    const steps = await planOf(ward, preset);
    expect(await ward.admin.list("/roles")).toEqual([]);

    await Promise.all([apply(ward, preset, steps), apply(ward, preset, steps)]);
    const roles = await ward.admin.list("/roles");
    expect(roles).toHaveLength(steps.length);
    for (const { name, duties } of steps)
      expect(roles).toContainEqual(
        expect.objectContaining({ name, ...duties })
      );
    for (const team of ["emergencyTeam", "duressTeam"])
      expect(roles.some((role) => role[team])).toBe(true);

    const audit = await ward.admin.list("/audit");
    expect((await apply(ward, preset)).items).toEqual(roles);
    expect(await ward.admin.list("/audit")).toEqual(audit);
    for (const { effect } of await planOf(ward, preset))
      expect(effect).toBe("none");
  }
);

test("a preset adopts roles by name with their people, and leaves other roles and a doctor's duties alone", async () => {
  const ward = await openWard();
  const add = (name, more = {}) =>
    ward.admin.post("/roles", { name, iconKey: "other", ...more });
  const retire = ({ id }) =>
    ward.admin.patch(`/roles/${id}`, { active: false });
  await retire(await add("Nurse"));
  const nurse = await add("NURSE", { firstFor: ["drink"] });
  const carer = await retire(await add("carer"));
  const doctor = await add("Doctor", { emergencyTeam: true });
  const chaplain = await add("Chaplain", { firstFor: ["other"] });
  await ward.addPerson("ana", "1-4", { roleIds: [nurse.id] });
  await ward.addPerson("cat", "1-4", { roleIds: [carer.id] });

  const steps = await planOf(ward, "hospital");
  expect(effectsOf(steps)).toEqual([
    "reactivate carer",
    "change NURSE",
    "add Emergency team",
    "add Security",
    "none Doctor",
    "add Pharmacist",
    "add Porter",
  ]);
  expect(steps[1].replaces.firstFor).toEqual(["drink"]);

  const { items } = await apply(ward, "hospital", steps);
  expect(items).toHaveLength(9);
  expect(items).toEqual(expect.arrayContaining([doctor, chaplain]));
  const press = (reason) => ward.bedside("3").press("routine", reason);
  await ward.expectAlerted(await press("drink"), ["cat"]);
  await ward.expectAlerted(await press("pain"), ["ana"]);
});

test("a preset is refused whole if it would undo a change that was made after it was shown", async () => {
  const ward = await openWard();
  const seen = await planOf(ward, "hospital");
  const nurse = await ward.admin.post("/roles", {
    name: "Nurse",
    iconKey: "nurse",
    emergencyTeam: true,
  });
  expect(
    await ward.admin.refused("POST", "/role-presets/apply", {
      preset: "hospital",
      seen,
    })
  ).toMatchObject({ status: 409, code: "roles_changed" });
  expect(await ward.admin.list("/roles")).toEqual([nurse]);
});
