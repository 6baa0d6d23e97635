export const REQUIREMENT = {
  id: 'requirement-1',
  type: 'photo_id',
  label: 'Photo ID',
  guidance: 'Front and back.',
  required: true,
};

export const createDocument = (overrides) => ({
  id: 'document-1',
  requirementId: REQUIREMENT.id,
  version: 1,
  isCurrent: true,
  fileKey: 'file-1',
  fileName: 'Photo ID.jpg',
  sizeBytes: 500_000,
  pageCount: 1,
  photos: [{ sizeBytes: 500_000, advice: null }],
  status: 'uploaded',
  rejectedPages: [],
  uploadedAt: '2027-01-06T14:00:00.000Z',
  ...overrides,
});

export const createChecklist = (document = null) => ({
  items: [{ requirement: REQUIREMENT, status: document?.status ?? 'missing', document }],
  next: null,
});
