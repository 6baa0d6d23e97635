import { serveWebBuild } from '../../support/webBuild.js';

export default async function setUpWebBuild() {
  const { url, close } = await serveWebBuild();
  process.env.LARKWAY_WEB_URL = url;
  return close;
}
