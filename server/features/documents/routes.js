import {
  JPEG_TYPE,
  MAX_PHOTO_COUNT,
  PDF_TYPE,
  PNG_TYPE,
  uploadFieldsSchema,
} from '@larkway/domain/documentFiles';
import { LEARNER_ROLES } from '@larkway/domain/roles';
import { z } from 'zod';
import { allowRoles, allowSignedIn } from '../../platform/http/access.js';
import { acceptQuery } from '../../platform/http/input.js';
import { declareResponseType } from '../../platform/http/routeTable.js';
import { acceptIdempotencyKey } from '../idempotency/service.js';
import { listChecklistItems } from './checklist.js';
import { pageQuerySchema, sendDocumentFile, sendPage, sendThumbnail } from './downloads.js';
import { listVersions, serializeDocument } from './records.js';
import { uploadDocument } from './uploads.js';
import { deleteDocument } from './versions.js';

export function registerRoutes(router, context) {
  const allowLearners = allowRoles(...LEARNER_ROLES);

  router.get('/documents', allowLearners, async ({ user }, res) =>
    res.json({ items: await listChecklistItems(context, user.id, user.language), next: null })
  );

  const handleUpload = async (req, res) =>
    res.status(201).json(serializeDocument(await uploadDocument(context, req)));
  handleUpload.declaration = {
    multipartSchema: uploadFieldsSchema.extend({ file: z.array(z.file()).max(MAX_PHOTO_COUNT) }),
  };
  router.post('/documents', allowLearners, acceptIdempotencyKey(), handleUpload);

  router.delete('/documents/:id', allowLearners, async (req, res) => {
    await deleteDocument(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.get('/requirements/:id/versions', allowLearners, async (req, res) => {
    const versions = await listVersions(context, req.user.id, req.params.id);
    res.json({ items: versions.map(serializeDocument), next: null });
  });

  router.get(
    '/documents/:id/file',
    allowSignedIn(),
    declareResponseType(PDF_TYPE, JPEG_TYPE, PNG_TYPE),
    (req, res) => sendDocumentFile(context, req, res)
  );
  router.get(
    '/documents/:id/thumbnail',
    allowSignedIn(),
    declareResponseType(JPEG_TYPE),
    (req, res) => sendThumbnail(context, req, res)
  );
  router.get(
    '/documents/:id/pages/:pageNumber',
    allowSignedIn(),
    acceptQuery(pageQuerySchema),
    declareResponseType(JPEG_TYPE),
    (req, res) => sendPage(context, req, res)
  );
}
