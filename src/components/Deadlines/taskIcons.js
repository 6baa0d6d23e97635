export const TASK_ICONS = {
  application: 'text-box-check-outline',
  document: 'file-document-outline',
  aid: 'hand-coin-outline',
  enrollment: 'school-outline',
  course: 'book-open-variant-outline',
};
