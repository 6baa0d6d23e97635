import { needsUpload } from '@larkway/domain/documents';
import { useSelector } from 'react-redux';
import { useHasAdmissionEnded } from '../../store/dashboard.js';
import { useGetDocumentsQuery } from '../../store/documents/checklist.js';
import { selectUploads } from '../../store/documents/uploads.js';

function getDisplayStatus(item, upload) {
  if (!upload) return item.status;
  return upload.status === 'queued' ? 'sending' : 'unsent';
}

function getSection(item, upload) {
  if (upload) return upload.status === 'queued' ? 'onItsWay' : 'needsYou';
  if (item.status === 'accepted') return 'done';
  if (item.status === 'missing' && !item.requirement.required) return 'optional';
  return needsUpload(item) ? 'needsYou' : 'onItsWay';
}

/** Returns the checklist `query`, and its `items` with `upload`, `displayStatus` and `section`. */
export function useChecklist() {
  const query = useGetDocumentsQuery();
  const uploads = useSelector(selectUploads);
  const items = (query.data?.items ?? []).map((item) => {
    // Pages that were unsent at an acceptance show again only if it is taken back.
    const upload = item.status === 'accepted' ? undefined : uploads[item.requirement.type];
    return {
      ...item,
      upload,
      displayStatus: getDisplayStatus(item, upload),
      section: getSection(item, upload),
    };
  });
  return { query, items };
}

export const countNeededItems = (items) =>
  items.filter((item) => item.section === 'needsYou').length;

export function useNeededCount() {
  const { items } = useChecklist();
  return useHasAdmissionEnded() ? 0 : countNeededItems(items);
}
