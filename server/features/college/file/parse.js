import { LineCounter, parseDocument } from 'yaml';
import { OperatorError } from '../../../platform/errors.js';
import { collegeFileSchema } from './schema.js';

/** Returns the source offset of the node at `path`, or of its nearest ancestor that exists. */
function findOffset(document, path) {
  const node = document.getIn(path, true);
  if (node?.range) return node.range[0];
  return path.length > 0 ? findOffset(document, path.slice(0, -1)) : 0;
}

/** Parses a college file's YAML. Throws an OperatorError with the line and cause of each problem. */
export function parseCollegeFile(source) {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false });
  const formatProblem = (offset, cause) => `line ${lineCounter.linePos(offset).line}: ${cause}`;

  if (document.errors.length > 0) {
    const problems = document.errors.map((error) => formatProblem(error.pos[0], error.message));
    throw new OperatorError(problems.join('\n'));
  }
  const { data, error } = collegeFileSchema.safeParse(document.toJS());
  if (error) {
    const problems = error.issues.map(({ path, message }) =>
      formatProblem(findOffset(document, path), `${path.join('.')}: ${message}`)
    );
    throw new OperatorError(problems.join('\n'));
  }
  return data;
}
