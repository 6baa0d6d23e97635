import { isAlias, isMap, isScalar, isSeq, visit } from 'yaml';

// A problem is `{ offset, message }`, where `offset` is an index into the YAML source.

const MAX_QUOTED_LENGTH = 60;

const SYNTAX_MESSAGES = {
  BLOCK_AS_IMPLICIT_KEY:
    'check the indentation here, and put quotes around text that contains ": "',
  DUPLICATE_KEY: 'this field appears twice; a new list entry must start with "- "',
  MULTIPLE_DOCS: 'the file must be one YAML document, without "---" between sections',
  TAB_AS_INDENT: 'indent with spaces, not tabs',
};

/** Returns the first syntax error or, without one, the YAML that would drop part of a text. */
export function findSyntaxProblems(document) {
  // Later syntax errors are mostly consequences of the first.
  const [error] = [...document.errors, ...document.warnings];
  if (error)
    return [{ offset: error.pos[0], message: SYNTAX_MESSAGES[error.code] ?? error.message }];

  const problems = [];
  const addProblem = (node, message) => problems.push({ offset: node.range[0], message });
  const anchors = new Set();
  visit(document, (key, node) => {
    if (node?.anchor) anchors.add(node.anchor);
    if (isAlias(node) && !anchors.has(node.source)) {
      addProblem(node, `*${node.source} has no anchor &${node.source} above it`);
    }
    if (isScalar(node) && node.type === 'PLAIN' && /^\S*\d/.test(node.comment ?? '')) {
      addProblem(node, '"#" starts a comment: put quotes around text that contains it');
    }
  });
  return problems;
}

function findChild(node, segment) {
  if (isSeq(node) && node.items[segment]) {
    return { node: node.items[segment], offset: node.items[segment].range[0] };
  }
  const pair = isMap(node) && node.items.find(({ key }) => key.value === segment);
  return pair && { node: pair.value, offset: pair.key.range[0] };
}

/** Returns the node at `path` with its offset or, if it is absent, those of its nearest ancestor. */
function findLocation(document, path) {
  let location = { node: document.contents, offset: 0 };
  for (const segment of path) {
    const parent = isAlias(location.node) ? location.node.resolve(document) : location.node;
    const child = findChild(parent, segment);
    if (!child) break;
    location = child;
  }
  return location;
}

const formatPath = (path) =>
  path.filter((segment) => typeof segment === 'string').join('.') || 'the file';

function describeUnknownField(document, path, message) {
  const { node, offset } = findLocation(document, path);
  // In `{ en: Yes, please }`, YAML reads "please" as a field without a value.
  const hint = node ? '' : '; put quotes around text that contains a comma';
  return { offset, message: `"${path.at(-1)}" ${message}${hint}` };
}

/** Converts a zod issue, or a `{ path, message }` inconsistency, to problems. */
export function describeIssue(document, { code, path, message, input, keys }) {
  if (code === 'unrecognized_keys') {
    return keys.map((key) => describeUnknownField(document, [...path, key], message));
  }
  const { node, offset } = findLocation(document, path);
  if (code === 'invalid_type' && input === undefined) {
    return [{ offset, message: `${formatPath(path)} is required` }];
  }
  const text = isScalar(node) && node.source.slice(0, MAX_QUOTED_LENGTH);
  const suffix = text && message.startsWith('must') ? `, not ${JSON.stringify(text)}` : '';
  return [{ offset, message: `${formatPath(path)} ${message}${suffix}` }];
}
