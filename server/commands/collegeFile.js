import { STAFF_ROLES } from '@larkway/domain/roles';
import { applyCollegeFile, previewCollegeFile } from '../features/college/file/apply.js';
import { mapStaffIdsByEmail } from '../features/college/staff.js';

const MAX_LISTED_CHANGES = 20;

const formatChange = ({ key, fields }) =>
  fields.length > 0 ? `  ${key} (${fields.join(', ')})` : `  ${key}`;

/** Returns a heading for each action and table, each followed by the keys of its records. */
function formatChanges(changes) {
  const getHeading = ({ action, table }) => `${action} ${table.replaceAll('_', ' ')}`;
  return [...new Set(changes.map(getHeading))].flatMap((heading) => {
    const group = changes.filter((change) => getHeading(change) === heading);
    const omittedCount = group.length - MAX_LISTED_CHANGES;
    return [
      `${heading}: ${group.length}`,
      ...group.slice(0, MAX_LISTED_CHANGES).map(formatChange),
      ...(omittedCount > 0 ? [`  and ${omittedCount} more`] : []),
    ];
  });
}

/** Names the staff of `file` who have no active account, which also reveals a mistyped email. */
async function formatMissingStaff(context, file) {
  const instructorIds = await mapStaffIdsByEmail(context, ['instructor']);
  const hostIds = await mapStaffIdsByEmail(context, STAFF_ROLES);
  const instructorLines = file.programs
    .flatMap((program) => program.courses)
    .filter(({ instructor }) => !instructorIds.has(instructor))
    .map(({ instructor }) => `${instructor} teaches a course but has no instructor account yet.`);
  const hostLines = file.sessions
    .filter(({ host }) => !hostIds.has(host))
    .map(({ host }) => `${host} hosts a session but has no staff account yet.`);
  return new Set([...instructorLines, ...hostLines]);
}

async function formatReport(context, file, changes, verb) {
  const summary =
    changes.length === 0
      ? 'The database already matches the file.'
      : `${verb} ${changes.length} ${changes.length === 1 ? 'change' : 'changes'}.`;
  const missingStaffLines = await formatMissingStaff(context, file);
  return [...formatChanges(changes), ...missingStaffLines, summary].join('\n');
}

export const applyFile = async (context, file) =>
  formatReport(context, file, await applyCollegeFile(context, file), 'Applied');

export const checkFile = async (context, file) =>
  formatReport(context, file, await previewCollegeFile(context, file), 'Applying would make');
