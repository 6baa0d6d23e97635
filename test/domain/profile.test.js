import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProfileSchema } from '@larkway/domain/profile';
import { validateInput } from '@larkway/domain/validation';

const VALID_PROFILE = { legalName: 'Marisol Vega', dob: '1992-03-04', phone: '2025550143' };

const validateProfile = (changes, today = '2027-01-08') =>
  validateInput(createProfileSchema(today), { ...VALID_PROFILE, ...changes }).fields;

for (const [description, dob, today, expectedErrors] of [
  ['turning 16 today is old enough', '2011-01-08', '2027-01-08', undefined],
  ['turning 16 tomorrow is too young', '2011-01-09', '2027-01-08', { dob: 'too_young' }],
  [
    'a leap-day birthday has not come on 28 February',
    '2012-02-29',
    '2028-02-28',
    { dob: 'too_young' },
  ],
  ['a date that does not exist is refused', '1999-02-30', '2027-01-08', { dob: 'invalid_date' }],
  ['a birth year before 1900 is refused', '0199-03-04', '2027-01-08', { dob: 'invalid_date' }],
]) {
  test(description, () => assert.deepEqual(validateProfile({ dob }, today), expectedErrors));
}

for (const phone of [
  '5550143',
  '123456789012345',
  '+1 (202) 555.01-43',
  '\u202a+1 202\u2011555\u20110143\u202c',
]) {
  test(`phone ${JSON.stringify(phone)} is accepted`, () =>
    assert.equal(validateProfile({ phone }), undefined));
}

for (const phone of ['555-014', '1234567890123456', '202 555 CALL']) {
  test(`phone ${phone} is refused`, () =>
    assert.deepEqual(validateProfile({ phone }), { phone: 'invalid_phone' }));
}

for (const legalName of ['Sukarno', "Seán O'Brien-Núñez", '김민준', 'محمد علي']) {
  test(`legal name ${legalName} is accepted`, () =>
    assert.equal(validateProfile({ legalName }), undefined));
}

test('a blank legal name is refused', () => {
  assert.deepEqual(validateProfile({ legalName: '  ' }), { legalName: 'required' });
});

test('a name with a NUL character is refused', () => {
  assert.deepEqual(validateProfile({ legalName: 'A\0B' }), { legalName: 'invalid_character' });
});
