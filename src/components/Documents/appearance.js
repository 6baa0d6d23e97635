const REQUIREMENT_ICONS = new Map([
  ['photo_id', 'card-account-details-outline'],
  ['transcript', 'school-outline'],
  ['residency', 'home-city-outline'],
  ['aid_summary', 'hand-coin-outline'],
  ['agreement', 'file-sign'],
  ['military', 'medal-outline'],
]);

export const getRequirementIcon = ({ type }) =>
  REQUIREMENT_ICONS.get(type) ?? 'file-document-outline';

/** The five statuses of the spec, the two of an unsent document, and the other history entries. */
export const STATUS_APPEARANCES = {
  missing: { tone: 'primary', icon: 'plus-circle' },
  uploaded: { tone: 'info', icon: 'arrow-up-circle' },
  under_review: { tone: 'warning', icon: 'eye' },
  accepted: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  sending: { tone: 'info' },
  unsent: { tone: 'muted', icon: 'pause-circle' },
  received: { tone: 'success', icon: 'check-circle' },
  deleted: { tone: 'muted', icon: 'delete-circle' },
  replaced: { tone: 'muted', icon: 'swap-horizontal-circle' },
};
