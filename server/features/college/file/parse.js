import { readFile, stat } from 'node:fs/promises';
import { LineCounter, parseDocument } from 'yaml';
import { OperatorError } from '../../../platform/errors.js';
import { findInconsistencies } from './consistency.js';
import { describeIssue, findSyntaxProblems } from './problems.js';
import { collegeFileSchema } from './schema.js';

const MAX_FILE_BYTES = 1024 * 1024;
const MAX_ALIAS_COUNT = 1000;
const MAX_LISTED_PROBLEMS = 20;

function createRefusal(problems, lineCounter) {
  const lines = problems
    .sort((first, second) => first.offset - second.offset)
    .map(({ offset, message }) => `line ${lineCounter.linePos(offset).line}: ${message}`);
  // A problem inside an anchor is found once for each alias of it.
  const uniqueLines = [...new Set(lines)];
  const omittedLines = uniqueLines.splice(MAX_LISTED_PROBLEMS);
  if (omittedLines.length > 0) uniqueLines.push(`and ${omittedLines.length} more`);
  return new OperatorError(uniqueLines.join('\n'));
}

function expandAliases(document) {
  try {
    return document.toJS({ maxAliasCount: MAX_ALIAS_COUNT });
  } catch (error) {
    throw new OperatorError(`The file's aliases cannot be expanded: ${error.message}.`);
  }
}

/** Parses a college file's YAML. Throws an OperatorError with the line and cause of each problem. */
export function parseCollegeFile(source) {
  const lineCounter = new LineCounter();
  // Text pasted from a web page or a word processor has no-break spaces and bare carriage returns.
  const normalizedSource = source.replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n');
  const document = parseDocument(normalizedSource, {
    lineCounter,
    prettyErrors: false,
    logLevel: 'error',
    schema: 'failsafe',
    customTags: ['null'],
    merge: true,
  });
  const syntaxProblems = findSyntaxProblems(document);
  if (syntaxProblems.length > 0) throw createRefusal(syntaxProblems, lineCounter);

  const { data, error } = collegeFileSchema.safeParse(expandAliases(document), {
    reportInput: true,
  });
  const issues = error ? error.issues : [...findInconsistencies(data)];
  if (issues.length === 0) return data;
  const problems = issues.flatMap((issue) => describeIssue(document, issue));
  throw createRefusal(problems, lineCounter);
}

async function readSource(path) {
  try {
    const { size } = await stat(path);
    if (size > MAX_FILE_BYTES) throw new Error(`it is larger than ${MAX_FILE_BYTES} bytes`);
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  } catch (error) {
    const isEncodingError = error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    const cause = isEncodingError ? 'save it with the UTF-8 encoding' : error.message;
    throw new OperatorError(`Cannot read ${path}: ${cause}.`);
  }
}

export const readCollegeFile = async (path) => parseCollegeFile(await readSource(path));
