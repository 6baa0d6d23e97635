/** Returns the body of POST /documents. A file is a Buffer, or a File for a chosen name and type. */
export function buildUploadForm(files, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  for (const file of files) {
    form.append('file', file instanceof File ? file : new File([file], 'scan'));
  }
  return form;
}

export async function getChecklistItem(applicant, type) {
  const { items } = await applicant.api.get('/documents');
  return items.find((item) => item.requirement.type === type);
}
