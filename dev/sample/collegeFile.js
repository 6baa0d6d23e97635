import { readFileSync } from 'node:fs';
import { addDaysToKey, countDaysBetween } from '@larkway/domain/time';
import { parseDocument } from 'yaml';

const EXAMPLE_FILE_URL = new URL('../../docs/college.example.yaml', import.meta.url);
// The day of the example file that becomes today: in its first term, 25 days before its second.
const REFERENCE_DAY = '2030-02-21';

const SEASONS = [
  { firstMonth: 9, en: 'Fall', es: 'Otoño' },
  { firstMonth: 6, en: 'Summer', es: 'Verano' },
  { firstMonth: 2, en: 'Spring', es: 'Primavera' },
  { firstMonth: 1, en: 'Winter', es: 'Invierno' },
];

function createTermName(startDayKey) {
  const [year, month] = startDayKey.split('-').map(Number);
  const season = SEASONS.find(({ firstMonth }) => month >= firstMonth);
  return { en: `${season.en} ${year}`, es: `${season.es} ${year}` };
}

/** Returns the YAML of the example college, with every date moved relative to `today`. */
export function buildSampleCollegeFile(today) {
  const shiftDays = countDaysBetween(REFERENCE_DAY, today);
  const source = readFileSync(EXAMPLE_FILE_URL, 'utf8');
  const document = parseDocument(
    source.replace(/\d{4}-\d\d-\d\d/g, (dayKey) => addDaysToKey(dayKey, shiftDays))
  );
  for (const term of document.get('terms').items)
    term.set('name', createTermName(term.get('start')));
  return String(document);
}
