import { z } from 'zod';
import { roomCommandSchema } from './liveRooms.js';
import { createRequiredTextSchema, idSchema } from './validation.js';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
export const MAX_POLLS_PER_ROOM = 30;
export const POLL_STATUSES = ['open', 'closed'];
const MAX_POLL_QUESTION_LENGTH = 200;
const MAX_POLL_OPTION_LENGTH = 80;

export const countVotes = (poll) => poll.totals.reduce((sum, total) => sum + total, 0);

function checkDistinctOptions(options, refinement) {
  options.forEach((option, index) => {
    if (option && options.indexOf(option) < index) {
      refinement.addIssue({ code: 'custom', path: [index], message: 'poll_option_repeated' });
    }
  });
}

export const pollFieldsSchema = z.strictObject({
  question: createRequiredTextSchema(MAX_POLL_QUESTION_LENGTH),
  options: z
    .array(createRequiredTextSchema(MAX_POLL_OPTION_LENGTH))
    .min(MIN_POLL_OPTIONS, { error: 'poll_option_count', abort: true })
    .max(MAX_POLL_OPTIONS, { error: 'poll_option_count', abort: true })
    .superRefine(checkDistinctOptions),
});

export const createPollSchema = roomCommandSchema.extend(pollFieldsSchema.shape);

export const pollCommandSchema = roomCommandSchema.extend({ pollId: idSchema });

export const pollVoteSchema = pollCommandSchema.extend({ optionIndex: z.int().min(0) });
