import { servePreview } from "../dev/browser/servePreview";

export default async function startPreviewServer() {
  const server = await servePreview();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
