import { endpoints } from "@flag-league/domain";
import { DarkTheme, ThemeProvider } from "@react-navigation/native";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { create } from "zustand";
import {
  currentSession,
  keepPagesSaved,
  queryClient,
  readAhead,
  rereadSession,
  restorePages,
  savePages,
} from "@/api";
import { ConfirmSheetHost, KeyboardProvider, ToastHost } from "@/components/ui";
import { deviceStore } from "@/lib/device-store";
import { keepAppOnDevice } from "@/lib/offline-web";
import { palette } from "@/theme";
import { useAppFonts } from "@/theme/use-app-fonts";
import { withBoundary } from "./ScreenBoundary";

// This hides the tabs that are not in front, from the keyboard too. On a phone it is on already.
if (Platform.OS === "web") enableScreens();

if (currentSession()) readAhead(endpoints.home);

const useIsRestored = create(() => false);
void restorePages().then(() => useIsRestored.setState(true));

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.night.ground, primary: palette.gold[400] },
};

/** Waits for the saved pages, so that the first screen is drawn once and not again when they arrive. */
function Screens() {
  const isRestored = useIsRestored();
  useEffect(() => (isRestored ? keepPagesSaved() : undefined), [isRestored]);
  return isRestored && <Stack screenLayout={withBoundary} screenOptions={{ headerShown: false }} />;
}

export function AppRoot() {
  useEffect(() => {
    keepAppOnDevice();
    const appState = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "background") void savePages();
    });
    const stopWatching = deviceStore.watch(rereadSession);
    return () => {
      appState.remove();
      stopWatching();
    };
  }, []);
  if (!useAppFonts()) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <Screens />
          <ConfirmSheetHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
