// The text of the sample documents. A page is `{ issuer, title, rows }`; a row is `[label, value]`.

// Records drop accents, and the PDF standard fonts lack some.
const formatRecordName = (legalName) => legalName.normalize('NFD').replace(/\p{M}/gu, '');

const listIdentityRows = ({ legalName, dob }) => [
  ['Name', formatRecordName(legalName)],
  ['Date of birth', dob],
];

const GRADES = ['A', 'B+', 'B', 'A-', 'B+', 'A', 'B-'];
const COURSES_BY_TITLE = {
  'Transcript, grades 9 and 10': [
    'English I',
    'English II',
    'Algebra I',
    'Geometry',
    'Biology',
    'World History',
    'Spanish I',
    'Health',
  ],
  'Transcript, grade 11': [
    'English III',
    'Algebra II',
    'Chemistry',
    'United States History',
    'Spanish II',
    'Studio Art',
  ],
  'Transcript, grade 12': [
    'English IV',
    'Statistics',
    'Physics',
    'Government',
    'Economics',
    'Computer Applications',
  ],
};

export const listTranscriptPages = (user) =>
  Object.entries(COURSES_BY_TITLE).map(([title, courses]) => ({
    issuer: 'Eastside High School',
    title,
    rows: [
      ...listIdentityRows(user),
      ...courses.map((course, index) => [course, GRADES[index % GRADES.length]]),
    ],
  }));

export const listUtilityBillPages = ({ legalName }) => [
  {
    issuer: 'Riverbend Power and Light',
    title: 'Monthly statement',
    rows: [
      ['Account holder', formatRecordName(legalName)],
      ['Service address', '418 Alder Street, Apt 2'],
      ['City', 'Riverbend'],
      ['Electricity used', '412 kWh'],
      ['Supply', '$41.20'],
      ['Delivery', '$22.85'],
      ['Taxes and fees', '$4.37'],
      ['Amount due', '$68.42'],
    ],
  },
];

export const listAidSummaryPages = (user) => [
  {
    issuer: 'Student Aid Office',
    title: 'Aid application summary',
    rows: [
      ...listIdentityRows(user),
      ['Application status', 'Processed'],
      ['Student aid index', '0'],
      ['Grant eligibility', 'Eligible'],
      ['Selected for verification', 'No'],
      ['Sent to', 'Riverbend'],
    ],
  },
  {
    issuer: 'Student Aid Office',
    title: 'Your answers',
    rows: [
      ['Dependency status', 'Independent'],
      ['Household size', '3'],
      ['First in family to attend', 'Yes'],
      ['Degree sought', 'Associate'],
    ],
  },
];

export const listAgreementPages = (user) => [
  {
    issuer: 'Riverbend Admissions',
    title: 'Student agreement',
    rows: [
      ...listIdentityRows(user),
      ['My application is true and complete', 'Agreed'],
      ['The work I hand in will be my own', 'Agreed'],
      ['I will follow the code of conduct', 'Agreed'],
      ['I will keep my contact details current', 'Agreed'],
      ['Signed', `/s/ ${formatRecordName(user.legalName)}`],
    ],
  },
];
