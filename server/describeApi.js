import { readFile, writeFile } from 'node:fs/promises';
import { features } from './features/index.js';
import { systemClock } from './platform/clock.js';
import { createRouter } from './platform/http/app.js';
import { buildOpenApiDocument } from './platform/http/openApi.js';
import { listSocketEvents } from './platform/realtime/server.js';

const outputPath = process.argv[2] ?? 'docs/openapi.json';

const { version } = JSON.parse(await readFile(new URL('package.json', import.meta.url)));
// No handler runs, so the context needs no database.
const { routes } = createRouter({ features, clock: systemClock });
const socketEvents = listSocketEvents(features);
const document = buildOpenApiDocument({ version, routes, socketEvents });

await writeFile(outputPath, `${JSON.stringify(document, null, 2)}\n`);
console.log(`Wrote ${routes.length} routes and ${socketEvents.length} events to ${outputPath}.`);
