import { countDaysBetween } from '@larkway/domain/time';

// Each function yields `{ path, message }` for the problems that involve more than one value.

const MAX_TERM_DAYS = 366;

/** Keys are compared without case, so that "Fall" and "fall" cannot name two records. */
function* findDuplicates(records, path, field, getKey = (record) => record[field]) {
  const seenKeys = new Set();
  for (const [index, record] of records.entries()) {
    const key = getKey(record).toLowerCase();
    if (seenKeys.has(key)) {
      yield { path: [...path, index, field], message: `repeats "${record[field]}"` };
    }
    seenKeys.add(key);
  }
}

function* checkReference(value, path, description, validValues) {
  if (validValues.includes(value)) return;
  const choices = [...new Set(validValues)].join(', ') || 'there is none';
  yield { path, message: `must be ${description} (${choices})` };
}

function* checkTermReference(file, record, path) {
  const termKeys = file.terms.map((term) => term.key);
  yield* checkReference(record.term, [...path, 'term'], 'the key of a term', termKeys);
}

function* checkTimeOrder({ start, end }, path) {
  if (end <= start) yield { path: [...path, 'end'], message: 'must be later than start' };
}

function* checkTerm(file, { start, end, applyBy }, path) {
  yield* checkTimeOrder({ start, end }, path);
  if (countDaysBetween(start, end) > MAX_TERM_DAYS) {
    yield { path: [...path, 'end'], message: `must be within ${MAX_TERM_DAYS} days of start` };
  }
  if (applyBy > end) yield { path: [...path, 'applyBy'], message: 'must be on or before end' };
}

function* checkHoliday(file, { date, until }, path) {
  if (until < date) yield { path: [...path, 'until'], message: 'must be on or after date' };
}

const areMeetingsOverlapping = (first, second) =>
  first.start < second.end &&
  second.start < first.end &&
  first.days.some((day) => second.days.includes(day));

function* checkCourse(file, course, path) {
  yield* checkTermReference(file, course, path);
  for (const [index, meeting] of course.meetings.entries()) {
    const meetingPath = [...path, 'meetings', index];
    yield* checkTimeOrder(meeting, meetingPath);
    if (course.meetings.slice(0, index).some((other) => areMeetingsOverlapping(meeting, other))) {
      yield { path: meetingPath, message: 'overlaps an earlier meeting of this course' };
    }
  }
}

function* checkProgram(file, { documents, courses }, path) {
  yield* findDuplicates(documents, [...path, 'documents'], 'type');
  yield* findDuplicates(
    courses,
    [...path, 'courses'],
    'code',
    ({ term, code }) => `${term}/${code}`
  );
  for (const [index, course] of courses.entries()) {
    yield* checkCourse(file, course, [...path, 'courses', index]);
  }
}

const listDocumentTypes = (programs) =>
  programs.flatMap((program) => program.documents).map((requirement) => requirement.type);

function* checkAidItem(file, { document }, path) {
  if (!document) return;
  const documentTypes = listDocumentTypes(file.programs);
  yield* checkReference(document, [...path, 'document'], 'a document type', documentTypes);
}

function* checkSession(file, session, path) {
  yield* checkTermReference(file, session, path);
  yield* checkTimeOrder(session, path);
}

function* checkDeadlineItem(file, { task, item, term, program }, path) {
  const programs = file.programs.filter(({ key }) => !program || key === program);
  if (task === 'document') {
    yield* checkReference(item, path, 'a document type', listDocumentTypes(programs));
  } else if (task === 'aid') {
    const itemKeys = file.aidChecklist.map(({ key }) => key);
    yield* checkReference(item, path, 'the key of an aid checklist item', itemKeys);
  } else if (task === 'course') {
    const codes = programs
      .flatMap(({ courses }) => courses.filter((course) => course.term === term))
      .map((course) => course.code);
    yield* checkReference(item, path, 'the code of a course in that term', codes);
  } else if (item) {
    yield { path, message: `must be left out when task is ${task}` };
  }
}

function* checkDeadline(file, deadline, path) {
  yield* checkTermReference(file, deadline, path);
  if (deadline.program) {
    const keys = file.programs.map((program) => program.key);
    yield* checkReference(deadline.program, [...path, 'program'], 'the key of a program', keys);
  }
  yield* checkDeadlineItem(file, deadline, [...path, 'item']);
}

const KEYED_SECTIONS = ['terms', 'programs', 'aidChecklist', 'sessions', 'deadlines'];
const CHECKS_BY_SECTION = {
  terms: checkTerm,
  holidays: checkHoliday,
  programs: checkProgram,
  aidChecklist: checkAidItem,
  sessions: checkSession,
  deadlines: checkDeadline,
};

/** Yields the repeated keys, broken references and misordered dates of a well-formed `file`. */
export function* findInconsistencies(file) {
  for (const section of KEYED_SECTIONS) yield* findDuplicates(file[section], [section], 'key');
  for (const [section, checkRecord] of Object.entries(CHECKS_BY_SECTION)) {
    for (const [index, record] of file[section].entries()) {
      yield* checkRecord(file, record, [section, index]);
    }
  }
}
