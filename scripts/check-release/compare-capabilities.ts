/** Lists of permissions or keys, by the name of the list. */
export type Capabilities = Readonly<Record<string, readonly string[]>>;

function subtractNames(
  names: readonly string[] = [],
  otherNames: readonly string[] = [],
): string[] {
  return [...new Set(names)].filter((name) => !otherNames.includes(name));
}

export function listCapabilityProblems(actual: Capabilities, expected: Capabilities): string[] {
  return Object.keys({ ...expected, ...actual }).flatMap((listName) => [
    ...subtractNames(actual[listName], expected[listName]).map(
      (name) => `${listName} has ${name}, which capabilities.json does not list`,
    ),
    ...subtractNames(expected[listName], actual[listName]).map(
      (name) => `${listName} lacks ${name}, which capabilities.json lists`,
    ),
  ]);
}
