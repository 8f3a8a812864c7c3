import { createPermission } from "@/platform/native/permission";

const GRANTED = { status: "granted", canAskAgain: true };
const DENIED = { status: "denied", canAskAgain: true };
const BLOCKED = { status: "denied", canAskAgain: false };

function createFakePermission(currentResponse: object, promptResponse: object = DENIED) {
  return createPermission(
    jest.fn().mockResolvedValue(currentResponse),
    jest.fn().mockResolvedValue(promptResponse),
  );
}

test("reports a grant as granted", async () => {
  expect(await createFakePermission(GRANTED).getStatus()).toBe("granted");
});

test("reports a denial that allows no prompt as denied", async () => {
  expect(await createFakePermission(BLOCKED).getStatus()).toBe("denied");
});

test("reports a one-time grant that expired before the launch as undetermined", async () => {
  expect(await createFakePermission(DENIED).getStatus()).toBe("undetermined");
});

test("reports a one-time grant that expired since the launch as undetermined", async () => {
  const permission = createFakePermission(DENIED, GRANTED);
  await permission.requestAccess();

  expect(await permission.getStatus()).toBe("undetermined");
});

test("reports a refusal since the launch as denied, although it allows another prompt", async () => {
  const permission = createFakePermission(DENIED, DENIED);
  await permission.requestAccess();

  expect(await permission.getStatus()).toBe("denied");
});
