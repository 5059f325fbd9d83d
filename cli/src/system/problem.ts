/** Something that the person at the terminal can put right. It is shown as a message, without a stack. */
export class Problem extends Error {}

/** Ends the program. The system's own refusals, such as a folder without write access, count as problems. */
export function reportProblem(error: unknown): never {
  const plain = error instanceof Problem || (error instanceof Error && 'syscall' in error);
  console.error(plain ? error.message : error);
  process.exit(1);
}

/** Exits quietly when the program that reads our output closes the pipe, as `head` does. */
export function exitQuietlyOnClosedPipe(): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) =>
    error.code === 'EPIPE' ? process.exit() : reportProblem(error),
  );
}
