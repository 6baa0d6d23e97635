import { randomUUID } from 'node:crypto';
import { startConversation } from '../../server/features/messaging/membership.js';
import { markRead } from '../../server/features/messaging/receipts.js';
import { sendMessage } from '../../server/features/messaging/send.js';
import { runInPast } from './clock.js';

const HOUR = 60;
const DAY = 24 * HOUR;

// A line is [minutes ago, sender, body, kind]. Each person has read up to their own last line.
const SAMPLE_CHATS = [
  {
    names: ['dana', 'marisol'],
    lines: [
      [
        DAY + 50,
        'dana',
        "Hi Marisol, I'm Dana, your admissions advisor. Ask me anything, any time.",
      ],
      [
        DAY + 20,
        'marisol',
        "I'm the first in my family to do this, so I may have a lot of questions!",
      ],
      [DAY + 15, 'dana', 'you-got-this-en', 'gif'],
      [DAY + 12, 'marisol', 'Thank you so much'],
      [
        35,
        'dana',
        'One of your documents needs another try. Daylight and a flat table usually do it.',
      ],
    ],
  },
  {
    names: ['imani', 'theo', 'jun', 'rosa'],
    title: 'Algebra study group',
    lines: [
      [DAY + 3 * HOUR, 'imani', 'Who wants to go over problem set 3 before class?'],
      [DAY + 170, 'theo', "I'm in. My shift ends at 6."],
      [DAY + 165, 'jun', 'help-en', 'gif'],
      [95, 'theo', 'For number 4, find the slope first: rise over run. The rest falls out.'],
      [80, 'jun', 'idea-en', 'gif'],
      [12, 'rosa', 'Same time tomorrow? I can join once the kids are asleep.'],
    ],
  },
  {
    names: ['theo', 'astrid'],
    lines: [
      [2 * DAY + 40, 'theo', "Professor, I'll be ten minutes late on Tuesday. Is that okay?"],
      [2 * DAY + 10, 'astrid', 'Of course. Join quietly and I will catch you up in the breakout.'],
      [2 * DAY, 'theo', 'thanks-en', 'gif'],
    ],
  },
  {
    names: ['imani', 'theo'],
    lines: [
      [5 * HOUR, 'imani', 'Did you start the essay outline yet?'],
      [290, 'theo', 'Just the first paragraph. Want to swap drafts on Sunday?'],
    ],
  },
  {
    names: ['andre', 'dana'],
    lines: [
      [3 * HOUR, 'andre', 'i-did-it-en', 'gif'],
      [178, 'andre', 'I got my offer! Do I owe anything when I confirm?'],
    ],
  },
  {
    names: ['declan', 'amara'],
    lines: [[7 * HOUR, 'declan', 'Selling answers to every quiz this term. $20, pay me first.']],
    reporterName: 'amara',
  },
];

async function seedChat(server, users, { names, title, lines, reporterName }) {
  const { context } = server;
  const [creatorId, ...memberIds] = names.map((name) => users[name].id);
  const [[firstMinuteCount]] = lines;
  const { id: conversationId } = await runInPast(server, firstMinuteCount / DAY, () =>
    startConversation(context, creatorId, { memberIds, title })
  );

  let message;
  for (const [minuteCount, name, body, kind = 'text'] of lines) {
    const senderId = users[name].id;
    const input = { conversationId, clientId: randomUUID(), kind, body };
    message = await runInPast(server, minuteCount / DAY, () =>
      sendMessage(context, senderId, input)
    );
    await markRead(context, senderId, { conversationId, sequence: message.sequence });
  }
  await users[reporterName]?.api.post('/reports', { messageId: message.id, reason: 'spam' });
}

export async function seedMessages(server, users) {
  for (const chat of SAMPLE_CHATS) await seedChat(server, users, chat);
}
