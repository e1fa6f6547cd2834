import { launchPath } from "@/navigation/launch-path";

export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }): string =>
  initial ? launchPath(path) : path;
