import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema } from './validation.js';

export const APPLICATION_STATUSES = [
  'draft',
  'submitted',
  'under_review',
  'offered',
  'declined',
  'withdrawn',
];
export const EDUCATION_LEVELS = ['high_school', 'ged', 'some_college', 'college_degree'];
export const MIN_GRAD_YEAR = 1950;
export const MAX_SCHOOL_NAME_LENGTH = 200;

const NEXT_STATUSES = {
  draft: ['submitted', 'withdrawn'],
  submitted: ['under_review', 'withdrawn'],
  under_review: ['offered', 'declined', 'withdrawn'],
  offered: ['withdrawn'],
  declined: [],
  withdrawn: [],
};

export const canTransitionApplication = (fromStatus, toStatus) =>
  NEXT_STATUSES[fromStatus].includes(toStatus);

export const isSubmitted = (applicationStatus) =>
  ['submitted', 'under_review', 'offered', 'declined'].includes(applicationStatus);

/** A draft may hold invalid values, so only types and sizes are checked. */
export const applicationDraftSchema = z
  .strictObject({
    programId: idSchema.nullable(),
    highestEducation: z.enum(EDUCATION_LEVELS).nullable(),
    schoolName: createTextSchema(MAX_SCHOOL_NAME_LENGTH).nullable(),
    gradYear: z.int32().nullable(),
  })
  .partial();

export const createSubmissionSchema = (today) =>
  z.object({
    programId: idSchema,
    highestEducation: z.enum(EDUCATION_LEVELS),
    schoolName: createRequiredTextSchema(MAX_SCHOOL_NAME_LENGTH),
    gradYear: z
      .int('grad_year_out_of_range')
      .min(MIN_GRAD_YEAR, 'grad_year_out_of_range')
      .max(Number(today.slice(0, 4)), 'grad_year_out_of_range'),
  });

export const applicationDecisionSchema = z.strictObject({
  status: z.enum(['offered', 'declined']),
});
