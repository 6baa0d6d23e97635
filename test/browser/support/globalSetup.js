import { createTemplateDatabase } from '../../support/templateDatabase.js';
import { serveWebBuild } from '../../support/webBuild.js';

export default async function setUpBrowserTests() {
  const webBuild = await serveWebBuild();
  process.env.LARKWAY_WEB_URL = webBuild.url;
  const dropTemplateDatabase = await createTemplateDatabase();
  return () => Promise.all([webBuild.close(), dropTemplateDatabase()]);
}
