/** Starts Metro for a phone and for the browser preview. */
import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from "./projectPaths";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === "IPv4" && !network.internal)?.address;
const phoneHost = `${lanAddress ?? "localhost"}:${PHONE_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

console.log(`
Cuebook

  Phone, on this network
    Expo Go            exp://${phoneHost}
    Development build  set its bundler address to ${phoneHost}

  Browser preview (the first load takes about a minute)
    Fresh install      ${previewUrl}
    Sample agency      ${previewUrl}/?sample=agency
    Parameters         sample=agency|typical|large  language=en|fr|ar|zh-Hans
                       appearance=light|dark  now=2027-10-04T18:00Z  fontScale=2
`);

// Headless mode stops each server from taking over the terminal and downloading DevTools.
const env = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" };
const expoStart = `node "${EXPO_CLI_PATH}" start`;

concurrently(
  [
    { name: "phone", command: `${expoStart} --port ${PHONE_PORT}`, cwd: ROOT_DIRECTORY, env },
    {
      name: "preview",
      command: `${expoStart} --web --localhost --port ${PREVIEW_PORT}`,
      cwd: PREVIEW_DIRECTORY,
      env,
    },
  ],
  { killOthersOn: ["failure"] },
).result.catch(() => (process.exitCode = 1));
