import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseCollegeFile, readCollegeFile } from '../../../server/features/college/file/parse.js';
import { OperatorError } from '../../../server/platform/errors.js';
import { runInTemporaryDirectory } from '../../support/commands.js';

const SOURCE = `name: Peña College
timeZone: America/Chicago
support: { email: help@college.test, phone: 0123456789 }
privacyUrl: https://college.test/privacy
terms:
  - key: spring
    name: Spring
    start: 2030-01-07
    end: 2030-03-15
holidays:
  - { name: Break, date: 2030-02-11, until: 2030-02-15 }
programs:
  - key: business
    name: { en: Business, es: Administración }
    degree: Associate of Arts
    tuition: 4000.50
    documents:
      - { type: photo_id, label: Photo ID, guidance: Both sides, required: false }
    courses:
      - code: 1.10
        title: Algebra
        term: spring
        instructor: astrid@college.test
        meetings:
          - days: [tue, thu]
            start: 12:00
            end: 18:30
aidChecklist:
  - { key: summary, title: Summary, document: photo_id }
sessions:
  - { key: tour, kind: live, title: Tour, host: dana@college.test,
      term: spring, date: 2030-01-03, start: 9:00, end: 10:00 }
deadlines:
  - key: quiz
    title: Quiz
    term: spring
    program: business
    task: course
    item: 1.10
    date: 2030-02-01
`;
const expectedFile = parseCollegeFile(SOURCE);

function parseEdited(text, replacement) {
  assert.ok(SOURCE.includes(text), `The source has no "${text}"`);
  return parseCollegeFile(SOURCE.replace(text, () => replacement));
}

const readBytes = (bytes) =>
  runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'college.yaml');
    await writeFile(path, bytes);
    return readCollegeFile(path);
  });

describe('a valid file', () => {
  const [course] = expectedFile.programs[0].courses;

  test('has unquoted times as minutes of the day and weekdays as indexes', () => {
    assert.deepEqual(course.meetings, [{ days: [2, 4], start: 720, end: 1110 }]);
  });

  test('has unquoted dates as day keys', () => {
    assert.equal(expectedFile.terms[0].start, '2030-01-07');
  });

  test('keeps text that looks like a number as typed', () => {
    assert.deepEqual([course.code, expectedFile.support.phone], ['1.10', '0123456789']);
  });

  test('has 12 AM as midnight', () => {
    assert.equal(parseEdited('9:00', '12 AM').sessions[0].start, 0);
  });

  test('can be the documented example', async () => {
    const { programs } = await readCollegeFile('docs/college.example.yaml');
    assert.deepEqual(programs[1].documents, programs[0].documents);
  });
});

describe('reads the same as the clean file', () => {
  const SAVED_FORMS = {
    'a byte-order mark': `\ufeff${SOURCE}`,
    'CRLF': SOURCE.replaceAll('\n', '\r\n'),
    'CR': SOURCE.replaceAll('\n', '\r'),
    'decomposed accents': SOURCE.normalize('NFD'),
    'no-break spaces': SOURCE.replaceAll(' ', '\u00a0'),
  };
  for (const [name, source] of Object.entries(SAVED_FORMS)) {
    test(`with ${name}`, async () => assert.deepEqual(await readBytes(source), expectedFile));
  }

  const SPELLINGS = {
    '2030-01-07': ['"2030-01-07"', '2030/1/7', 'January 7, 2030', '7 Jan 2030'],
    '18:30': ['18:30:00', '6:30 PM', '6:30p.m.'],
    '12:00': ['12 pm'],
    '[tue, thu]': ['[Tuesday, THURS]', 'Tue, Thu'],
    '4000.50': ['4000.5', '$4,000.50'],
    'false': ['No'],
    'America/Chicago': ['america/chicago'],
    'astrid@college.test': ['Astrid@College.test'],
    'task: course': ['task: Course # ticked by the student'],
    'degree: Associate of Arts': ['degree: { en: Associate of Arts, es: }'],
    'title: Algebra': ['<<: { title: Algebra }'],
  };
  for (const [text, spellings] of Object.entries(SPELLINGS)) {
    for (const spelling of spellings) {
      test(`with ${spelling}`, () => assert.deepEqual(parseEdited(text, spelling), expectedFile));
    }
  }
});

describe('refuses, naming the line and the cause,', () => {
  // prettier-ignore
  const MISTAKES = [
    ['a misspelled field', 'until', 'untill', /^line 11: "untill" is not one of the fields name, date, until$/],
    ['a missing field', '    name: Spring\n', '', /^line 6: terms.name is required$/],
    ['an empty value', ' Associate of Arts', '', /^line 15: programs.degree is required$/],
    ['a repeated field', 'end: 2030-03-15', 'start: 2030-03-15', /^line 9: this field appears twice/],
    ['a tab', '    name: Spring', '\tname: Spring', /^line 7: indent with spaces/],
    ['an unquoted colon', 'title: Quiz', 'title: Quiz: fractions', /^line 35: .* put quotes around text/],
    ['an unquoted comma', 'Both sides', 'Both sides, flat', /^line 18: "flat" .* contains a comma$/],
    ['an unquoted number sign', 'title: Quiz', 'title: Quiz #2', /^line 35: "#" starts a comment/],
    ['an alias without an anchor', 'title: Quiz', 'title: *quiz', /^line 35: \*quiz has no anchor/],
    ['a second document', 'holidays:', '---\nholidays:', /^line 10: the file must be one YAML document/],
    ['a NUL character', 'title: Quiz', 'title: "Qu\\0iz"', /^line 35: deadlines.title.* must be text/],
    ['an ambiguous date', '2030-01-07', '01/07/2030', /^line 8: .* year-month-day order.*, not "01\/07\/2030"$/],
    ['an impossible date', '2030-02-01', '2030-02-30', /^line 40: deadlines.date must be a date/],
    ['an impossible time', '18:30', '25:00', /^line 27: .*end must be a time/],
    ['an ambiguous amount', '4000.50', '4.000', /^line 16: programs.tuition must be dollars/],
    ['an unknown zone', 'America/Chicago', 'America/Springfield', /^line 2: timeZone must be an IANA/],
    ['a zone abbreviation', 'America/Chicago', 'EST', /^line 2: timeZone must be an IANA/],
    ['a term that ends before it starts', '2030-03-15', '2029-03-15', /^line 9: terms.end must be later than start/],
    ['a term of several years', '2030-03-15', '2130-03-15', /^line 9: terms.end must be within 366 days/],
    ['applying after the term', 'name: Spring', 'name: Spring\n    applyBy: 2030-04-01', /^line 8: terms.applyBy must be on or before end/],
    ['a holiday that ends before it starts', '2030-02-15', '2030-02-10', /^line 11: holidays.until must be on or after date/],
    ['a meeting that ends before it starts', '18:30', '6:30', /^line 27: .*end must be later than start/],
    ['a session that ends as it starts', '10:00', '9:00', /^line 32: sessions.end must be later than start/],
    ['overlapping meetings', 'aidChecklist:', '          - { days: thu, start: 18:00, end: 19:00 }\naidChecklist:', /^line 28: .* overlaps an earlier meeting/],
    ['a repeated key', 'sessions:', '  - { key: Summary, title: Again }\nsessions:', /^line 30: aidChecklist.key repeats "Summary"$/],
    ['an unknown term', 'term: spring, date', 'term: fall, date', /^line 32: sessions.term must be the key of a term \(spring\), not "fall"$/],
    ['an unknown program', 'program: business', 'program: arts', /^line 37: deadlines.program must be the key of a program/],
    ['an unknown document type', 'document: photo_id', 'document: tax', /^line 29: aidChecklist.document must be a document type/],
    ['an unknown course', 'item: 1.10', 'item: 1.1', /^line 39: deadlines.item must be the code of a course/],
    ['an unknown aid item', 'task: course', 'task: aid', /^line 39: deadlines.item must be the key of an aid checklist item/],
    ['an item on a task that has none', 'task: course', 'task: enrollment', /^line 39: deadlines.item must be left out/],
    ['too many entries', 'sessions:', `${'  - { key: a, title: A }\n'.repeat(30)}sessions:`, /^line 28: aidChecklist must have at most 30 entries$/],
  ];
  for (const [name, text, replacement, message] of MISTAKES) {
    test(name, () => assert.throws(() => parseEdited(text, replacement), { message }));
  }
});

test('lists every problem in line order', () => {
  const source = SOURCE.replace('4000.50', 'free').replace('2030-01-07', 'soon');
  assert.throws(() => parseCollegeFile(source), { message: /^line 8: .*\nline 16: .*$/ });
});

for (const encoding of ['latin1', 'utf16le']) {
  test(`refuses a file saved as ${encoding}, naming UTF-8`, async () => {
    await assert.rejects(readBytes(Buffer.from(SOURCE, encoding)), /save it with the UTF-8/);
  });
}

test('refuses a file over 1 MiB', async () => {
  await assert.rejects(readBytes(SOURCE.padEnd(1024 * 1024 + 1)), /larger than 1048576 bytes/);
});

test('refuses aliases that expand exponentially', () => {
  const levels = Array.from(
    { length: 9 },
    (_, index) => `a${index + 1}: &a${index + 1} [${`*a${index},`.repeat(9)}]`
  );
  const source = ['a0: &a0 [text]', ...levels].join('\n');
  assert.throws(() => parseCollegeFile(source), /aliases cannot be expanded/);
});

test('any edit of the example is either read or refused with a message', async () => {
  const source = await readFile('docs/college.example.yaml', 'utf8');
  const insertions = fc.string({
    unit: fc.constantFrom(...'\n -:,[]{}&*!?|>#"\'a1'),
    maxLength: 4,
  });
  const property = fc.property(
    fc.nat(source.length),
    fc.nat(30),
    insertions,
    (index, deleteCount, text) => {
      try {
        parseCollegeFile(source.slice(0, index) + text + source.slice(index + deleteCount));
      } catch (error) {
        assert.ok(error instanceof OperatorError, error);
      }
    }
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
