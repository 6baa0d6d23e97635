import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aidFormSchema } from '@larkway/domain/aid';
import { validateInput } from '@larkway/domain/validation';

const validateAmount = (aidAmount) =>
  validateInput(aidFormSchema, { status: 'awarded', tuitionCost: '4000', aidAmount });

for (const [text, expected] of [
  ['4500', 4500],
  [' $4,500.50 ', 4500.5],
  ['4500.', 4500],
  ['0', 0],
  ['', null],
]) {
  test(`the typed amount "${text}" is ${expected}`, () => {
    assert.equal(validateAmount(text).data.aidAmount, expected);
  });
}

for (const text of ['45,00', '4.500', '-1', '1e3', 'lots', '1000001']) {
  test(`the typed amount "${text}" is refused`, () => {
    assert.deepEqual(validateAmount(text).fields, { aidAmount: 'invalid_amount' });
  });
}
