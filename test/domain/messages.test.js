import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { newConversationSchema } from '@larkway/domain/conversations';
import { searchGifs } from '@larkway/domain/gifs';
import { getReceiptStatus, newMessageSchema } from '@larkway/domain/messages';
import { validateInput } from '@larkway/domain/validation';

describe('a new message', () => {
  const getErrors = (kind, body) =>
    validateInput(newMessageSchema, { conversationId: randomUUID(), clientId: 'a', kind, body })
      .fields;

  it('holds up to 4,000 characters', () => {
    assert.equal(getErrors('text', 'a'.repeat(4000)), undefined);
    assert.deepEqual(getErrors('text', 'a'.repeat(4001)), { body: 'too_long' });
  });

  it('needs more than whitespace', () => {
    assert.deepEqual(getErrors('text', ' \n '), { body: 'required' });
  });

  it('can point only at a GIF of the catalog', () => {
    assert.equal(getErrors('gif', 'thanks-es'), undefined);
    assert.deepEqual(getErrors('gif', 'https://example.com/a.gif'), { body: 'unknown_gif' });
  });
});

describe('a new conversation', () => {
  const getErrors = (otherCount, title) =>
    validateInput(newConversationSchema, {
      memberIds: Array.from({ length: otherCount }, () => randomUUID()),
      title,
    }).fields;

  it('needs a title only for a group', () => {
    assert.equal(getErrors(1), undefined);
    assert.deepEqual(getErrors(2, '  '), { title: 'required' });
  });

  it('holds up to 50 people, including its creator', () => {
    assert.equal(getErrors(49, 'Class'), undefined);
    assert.deepEqual(getErrors(50, 'Class'), { memberIds: 'group_too_large' });
  });
});

describe('the receipt status', () => {
  const UNDELIVERED = { deliveredSequence: 4, readSequence: 4 };
  const DELIVERED = { deliveredSequence: 5, readSequence: 4 };
  const READ = { deliveredSequence: 5, readSequence: 5 };
  const getStatus = (...recipients) =>
    getReceiptStatus({ senderId: 'sender', sequence: 5 }, [
      { id: 'sender', ...READ },
      ...recipients,
    ]);

  it('is sent until every recipient has the message', () => {
    assert.equal(getStatus(DELIVERED, UNDELIVERED).status, 'sent');
    assert.equal(getStatus(DELIVERED, DELIVERED).status, 'delivered');
  });

  it('does not wait for a member who has left', () => {
    assert.equal(getStatus(DELIVERED, { ...UNDELIVERED, hasLeft: true }).status, 'delivered');
  });

  it('is sent when no recipient remains', () => {
    assert.equal(getStatus().status, 'sent');
  });

  it('counts readers without the sender', () => {
    assert.deepEqual(getStatus(READ, READ, UNDELIVERED), { status: 'read', readCount: 2 });
  });
});

describe('GIF search', () => {
  const searchIds = (text, language) => searchGifs(text, language).map((gif) => gif.id);

  it("lists at least 16 GIFs in the user's language without search text", () => {
    const ids = searchIds('', 'es');
    assert.ok(ids.length >= 16 && ids.every((id) => id.endsWith('-es')));
  });

  it('ignores case, accents and punctuation', () => {
    assert.deepEqual(searchIds('¡BUENOS dias!', 'es'), ['good-morning-es', 'good-morning-en']);
  });
});
