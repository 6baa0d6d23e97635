import { stringify } from 'yaml';
import { applyCollegeFile } from '../../server/features/college/file/apply.js';
import { parseCollegeFile } from '../../server/features/college/file/parse.js';

/** Every test's clock starts here: Friday, 10:00 in the test college's zone. */
export const TEST_START_TIME = '2027-01-08T15:00:00Z';
export const ADVISOR_EMAIL = 'advisor@college.test';
export const INSTRUCTOR_EMAIL = 'instructor@college.test';

/** Returns a new copy of the test college file, as a plain object. */
export const buildTestCollege = () => ({
  name: 'Test College',
  timeZone: 'America/New_York',
  support: { email: 'help@college.test', phone: '202-555-0100' },
  privacyUrl: 'https://college.test/privacy',
  terms: [
    {
      key: 'spring',
      name: { en: 'Spring 2027', es: 'Primavera 2027' },
      start: '2027-02-01',
      end: '2027-03-26',
    },
    { key: 'fall', name: 'Fall 2027', start: '2027-08-30', end: '2027-12-10' },
  ],
  holidays: [],
  programs: [
    {
      key: 'business',
      name: { en: 'Business', es: 'Negocios' },
      degree: 'Associate of Arts',
      tuition: 4000,
      documents: [
        {
          type: 'photo_id',
          label: { en: 'Photo ID', es: 'Identificación' },
          guidance: 'Front and back.',
        },
        { type: 'transcript', label: 'Transcript', guidance: 'Every page.' },
        { type: 'aid_summary', label: 'Aid summary', guidance: 'The PDF.', required: false },
      ],
      courses: [
        {
          code: 'MAT 110',
          title: 'College Algebra',
          term: 'spring',
          instructor: INSTRUCTOR_EMAIL,
          meetings: [{ days: ['tue'], start: '14:00', end: '15:15' }],
        },
      ],
    },
    {
      key: 'technology',
      name: 'Technology',
      degree: 'Associate of Science',
      tuition: 4200,
      documents: [{ type: 'photo_id', label: 'Photo ID', guidance: 'Front and back.' }],
      courses: [],
    },
  ],
  aidChecklist: [
    { key: 'aid-application', title: 'File your aid application' },
    { key: 'aid-summary', title: 'Send your aid summary', document: 'aid_summary' },
  ],
  sessions: [
    {
      key: 'orientation',
      kind: 'orientation',
      title: 'Orientation',
      term: 'spring',
      host: ADVISOR_EMAIL,
      date: '2027-01-28',
      start: '18:00',
      end: '19:00',
    },
  ],
  deadlines: [
    {
      key: 'photo-id',
      title: 'Send your photo ID',
      term: 'spring',
      task: 'document',
      item: 'photo_id',
      date: '2027-01-15',
    },
    {
      key: 'confirm',
      title: 'Confirm your enrollment',
      term: 'spring',
      task: 'enrollment',
      date: '2027-01-25',
    },
  ],
});

/** Applies the test college after `editCollege(college)` has changed it in place. */
export function applyTestCollege({ context }, editCollege = () => {}) {
  const college = buildTestCollege();
  editCollege(college);
  return applyCollegeFile(context, parseCollegeFile(stringify(college)));
}
