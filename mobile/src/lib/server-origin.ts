import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_SERVER = "http://127.0.0.1:3333";

function builtInOrigin(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl === "string" && serverUrl) return serverUrl;
  if (__DEV__) return DEVELOPMENT_SERVER;
  // Metro refuses such a build, but Gradle skips Metro when no source has changed, and still rereads the setting.
  throw new Error("This release was built without SERVER_URL.");
}

export const SERVER_ORIGIN: string = Platform.OS === "web" ? window.location.origin : builtInOrigin();

export const APP_VERSION = Constants.expoConfig?.version ?? "";
