import { fileURLToPath } from 'node:url';
import { searchQuerySchema } from '@larkway/domain/conversations';
import { GIFS, searchGifs } from '@larkway/domain/gifs';
import { requireFound } from '../../platform/errors.js';
import { allowAnyone, allowSignedIn } from '../../platform/http/access.js';
import { acceptQuery } from '../../platform/http/input.js';
import { declareResponseType } from '../../platform/http/routeTable.js';

const GIF_DIRECTORY = fileURLToPath(new URL('gifs', import.meta.url));
const FILE_NAMES = GIFS.flatMap(({ id }) => [`${id}.gif`, `${id}.png`]);
const CACHE_SECONDS = 30 * 24 * 60 * 60;

export function registerGifRoutes(router) {
  router.get('/gifs', allowSignedIn(), acceptQuery(searchQuerySchema), (req, res) =>
    res.json({ items: searchGifs(req.query.q, req.user.language), next: null })
  );
  // The artwork is the same for everyone, so it is public and the phone may cache it.
  router.get(
    '/gifs/:fileName',
    allowAnyone(),
    declareResponseType('image/gif', 'image/png'),
    (req, res) => {
      const fileName = requireFound(FILE_NAMES.find((name) => name === req.params.fileName));
      res.set('Cache-Control', `public, max-age=${CACHE_SECONDS}`);
      res.sendFile(fileName, { root: GIF_DIRECTORY });
    }
  );
}
