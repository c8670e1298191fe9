import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export function loadDirectoryModules<Exports>(
  directory: string,
): { filePath: string; exports: Exports }[] {
  const loadModule = createRequire(__filename);
  return readdirSync(directory).map((fileName) => {
    const filePath = path.join(directory, fileName);
    return { filePath, exports: loadModule(filePath) };
  });
}
