export const DOCUMENT_STATUSES = ['uploaded', 'under_review', 'accepted', 'rejected'];

// A checklist item is `{ requirement, status, document }`; its status is 'missing' without a document.

export const needsUpload = (item) => ['missing', 'rejected'].includes(item.status);

/** Returns the required checklist items that are not accepted, which block enrollment. */
export const listBlockingItems = (items) =>
  items.filter((item) => item.requirement.required && item.status !== 'accepted');
