import { type TestServer } from "./TestServer";
import { openApp, tap, type } from "./phone";

export async function openWizard(server?: TestServer): Promise<TestServer> {
  const opened = await openApp(server);
  await tap("New battle");
  return opened;
}

export async function openPicker(server?: TestServer): Promise<TestServer> {
  const opened = await openWizard(server);
  await type("Battle name", "Push day");
  await tap("Next");
  return opened;
}

export async function pick(name: string): Promise<void> {
  await type("Search exercises", name);
  await tap(name, "checkbox");
}

export async function openReview(server?: TestServer): Promise<TestServer> {
  const opened = await openPicker(server);
  await pick("Bench press");
  await tap("Next");
  await tap("Next");
  return opened;
}

export async function finishFromPicker(): Promise<void> {
  await pick("Bench press");
  for (const button of ["Next", "Next", "Create"]) await tap(button);
}
