type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/**
 * Makes call number `callNumber` of a method never settle, like a process that is killed at that point. The
 * returned promise resolves when that call starts. Other calls behave normally.
 */
export function suspendCall<Name extends string>(
  service: Record<Name, AsyncMethod>,
  methodName: Name,
  callNumber = 1,
) {
  const originalMethod = service[methodName];

  return new Promise<void>((resolve) => {
    const mock = jest.fn((...parameters: never[]): Promise<unknown> => {
      return mock.mock.calls.length === callNumber
        ? new Promise(() => resolve())
        : originalMethod(...parameters);
    });
    service[methodName] = mock;
  });
}
