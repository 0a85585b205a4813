import {relative, resolve, sep} from 'node:path';

const FORBIDDEN_SOURCE =
  /^(dev|server)\/|(^|\/)node_modules\/react-native-web\//;

/** Returns those of a source map's `sources` that a release must not contain, relative to `projectRoot`. */
export function findForbiddenSources(
  sources: readonly string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source =>
      relative(projectRoot, resolve(projectRoot, source)).replaceAll(sep, '/'),
    )
    .filter(source => FORBIDDEN_SOURCE.test(source));
}
