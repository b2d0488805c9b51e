const pending: (() => unknown)[] = [];

/** Runs after the test, latest first. */
export const onCleanup = (step: () => unknown) => pending.push(step);

afterEach(async () => {
  jest.restoreAllMocks();
  for (const step of pending.splice(0).reverse()) await step();
});
