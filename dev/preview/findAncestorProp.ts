type Fiber = { return: Fiber | null; memoizedProps: Record<string, unknown> | null };

/** Reads a prop that react-native-web drops, from the nearest React ancestor of `element` that has it. */
export function findAncestorProp(element: Element, name: string): unknown {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1] ?? null; fiber !== null; fiber = fiber.return) {
    if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
  }
  return undefined;
}
