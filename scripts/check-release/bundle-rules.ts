export interface Bundle {
  readonly platform: string;
  readonly byteCount: number;
  /** Paths start with a slash, at the repository's root. */
  readonly sources: readonly { readonly path: string; readonly characterCount: number }[];
}

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6 * MEGABYTE;
const LARGEST_PACKAGE_COUNT = 8;
const RELEASE_ENTRY_PATH = '/index.tsx';
const DEV_ONLY_PATH_PATTERN =
  /^\/(dev|tests|e2e|scripts|benchmarks)\/|\/node_modules\/(maplibre-gl|react-dom|react-native-web)\//;
/** The innermost package of a path, or its top-level directory. */
const PACKAGE_NAME_PATTERN = /^(?:.*\/node_modules)?\/((?:@[^/]+\/)?[^/]+)/;

function formatMegabytes(count: number): string {
  return `${(count / MEGABYTE).toFixed(2)} MB`;
}

export function listBundleProblems({ platform, byteCount, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => DEV_ONLY_PATH_PATTERN.test(source.path))
    .map((source) => `contains the development-only file ${source.path}`);
  // Also fails if the source map's paths change form, which would disable the pattern above.
  if (!sources.some((source) => source.path === RELEASE_ENTRY_PATH)) {
    problems.push(`does not contain ${RELEASE_ENTRY_PATH}`);
  }
  if (byteCount >= MAX_BYTECODE_BYTES) {
    problems.push(
      `has ${formatMegabytes(byteCount)} of bytecode; the limit is ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

export function describeBundle({ platform, byteCount, sources }: Bundle): string {
  const sizesByPackage = new Map<string, number>();
  for (const { path, characterCount } of sources) {
    const name = PACKAGE_NAME_PATTERN.exec(path)?.[1] ?? path;
    sizesByPackage.set(name, (sizesByPackage.get(name) ?? 0) + characterCount);
  }
  const largestPackages = [...sizesByPackage]
    .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
    .slice(0, LARGEST_PACKAGE_COUNT)
    .map(([name, size]) => `  ${formatMegabytes(size)}  ${name}`);
  return [
    `${platform}: ${formatMegabytes(byteCount)} of bytecode. Largest sources:`,
    ...largestPackages,
  ].join('\n');
}
