/** Resolves with the result of `command`. If it fails, prints the message and exits with status 1. */
export async function runCommand<Result>(
  command: () => Promise<Result>,
): Promise<Result> {
  try {
    return await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return process.exit(1);
  }
}
