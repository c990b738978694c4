/** A fault in a maintainer's input. Its message is printed without a stack trace. */
export class DataError extends Error {}

/** Runs `read`, and reports whatever it throws as a fault of the file `fileLabel`. */
export function attributeErrors<Value>(fileLabel: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new DataError(`${fileLabel}: ${error instanceof Error ? error.message : String(error)}`);
  }
}

/** Runs a command, and turns a `DataError` or a bad command-line option into exit code 1. */
export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    const isUsageError =
      error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
    if (!(error instanceof DataError) && !isUsageError) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
