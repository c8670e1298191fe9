import { execFileSync } from "node:child_process";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  OUTPUT_DIRECTORY,
  PREVIEW_DIRECTORY,
} from "../scripts/projectPaths";

export type PreviewServer = { url: string; close(): void };

/** Serves a fresh production build of the preview on loopback, unless PREVIEW_URL names a running one. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL !== undefined)
    return { url: process.env.PREVIEW_URL, close: () => undefined };

  const buildDirectory = path.join(OUTPUT_DIRECTORY, "preview");
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", buildDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const server = createServer(sirv(buildDirectory, { dotfiles: true, etag: true }));
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
