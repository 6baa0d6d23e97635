export const LEARNER_ROLES = ['applicant', 'student'];
export const STAFF_ROLES = ['advisor', 'instructor'];
export const ROLES = [...LEARNER_ROLES, ...STAFF_ROLES];

export const isLearner = (user) => LEARNER_ROLES.includes(user.role);
export const isStaff = (user) => STAFF_ROLES.includes(user.role);
