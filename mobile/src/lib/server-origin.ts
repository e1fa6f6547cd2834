import Constants from "expo-constants";
import { Platform } from "react-native";

export const SERVER_ORIGIN: string =
  Platform.OS === "web" ? window.location.origin : Constants.expoConfig?.extra?.serverUrl;

export const APP_VERSION = Constants.expoConfig?.version ?? "";
