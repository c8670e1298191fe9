/** Draws the app's icons into assets/: a C-shaped countdown ring around a "go" arrow. */
import { chromium } from "@playwright/test";
import path from "node:path";
import { CHROMIUM_ARGUMENTS, findChromium } from "../browser/findChromium";
import { ROOT_DIRECTORY } from "./projectPaths";

const ORANGE_FILL = `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="#FF9A2E"/><stop offset="1" stop-color="#DE6400"/></linearGradient>`;

function drawMark(scale: number, ringColor: string, arrowColor: string): string {
  return `<g transform="translate(50 50) scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
    <path d="M20.5 -19 A28 28 0 1 0 20.5 19" fill="none" stroke="${ringColor}" stroke-width="11"/>
    <path d="M-5 -9.5 L11 0 L-5 9.5 Z" fill="${arrowColor}" stroke="${arrowColor}" stroke-width="5"/>
    <circle cx="29" r="4.5" fill="${ringColor}"/>
  </g>`;
}

function drawTile(cornerRadius: number): string {
  return `${ORANGE_FILL}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>${drawMark(1, "#1C1917", "#FFFFFF")}`;
}

// Android crops an adaptive icon to its central 61%.
const ICONS = [
  { fileName: "icon.png", size: 1024, content: drawTile(0) },
  { fileName: "splash-icon.png", size: 512, content: drawTile(24) },
  { fileName: "adaptive-icon.png", size: 1024, content: drawMark(0.68, "#1C1917", "#FFFFFF") },
  { fileName: "monochrome-icon.png", size: 1024, content: drawMark(0.68, "#FFFFFF", "#FFFFFF") },
  { fileName: "notification-icon.png", size: 96, content: drawMark(1.35, "#FFFFFF", "#FFFFFF") },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  for (const { fileName, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "assets", fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();
