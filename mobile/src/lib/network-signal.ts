import { API_BASE_PATH, endpoints } from "@flag-league/domain";
import NetInfo from "@react-native-community/netinfo";
import { SERVER_ORIGIN } from "./server-origin";

// Left alone, it would probe a third party's host on iOS.
NetInfo.configure({
  reachabilityUrl: SERVER_ORIGIN + API_BASE_PATH + endpoints.health.path,
  reachabilityTest: async ({ status }) => status === 200,
});

export const watchNetwork = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
