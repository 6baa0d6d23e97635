import { OperatorError } from './errors.js';

/** Runs a command's entry function. An OperatorError prints as its message and exits with 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
