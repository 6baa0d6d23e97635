export const STEP_ICONS = {
  application: 'text-box-edit',
  documents: 'file-document',
  aid: 'hand-coin',
  enrollment: 'school',
  orientation: 'compass',
  first_class: 'flag-checkered',
};
