import { ApiError, OperatorError } from './errors.js';

/** Runs a command's entry function. A refusal prints as its message alone and exits with 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
