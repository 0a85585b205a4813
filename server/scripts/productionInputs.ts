const PRODUCTION_SOURCE = /^(src|\.\.\/packages\/\w+\/src)\//;

/** Throws if a bundled path, relative to `server/`, is dev tooling, a test or a package outside `dependencies`. */
export function assertProductionInputs(inputPaths: string[]): void {
  const forbiddenPaths = inputPaths.filter(
    path => !PRODUCTION_SOURCE.test(path) || path.includes('/__tests__/'),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The build imports files that are not production sources: ${forbiddenPaths.join(', ')}`,
    );
  }
}
