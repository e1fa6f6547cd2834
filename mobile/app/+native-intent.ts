import { entryPath, launchPath } from "@/navigation/launch-path";

export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }): string =>
  entryPath(path) ?? (initial ? launchPath(path) : path);
