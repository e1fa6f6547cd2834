import { endpoints } from "@flag-league/domain";
import { DarkTheme, ThemeProvider } from "@react-navigation/native";
import { focusManager, useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { currentSession, persistOptions, queryClient, readAhead, rereadSession } from "@/api";
import { ConfirmSheetHost, KeyboardProvider, ToastHost } from "@/components/ui";
import { deviceStore } from "@/lib/device-store";
import { keepAppOnDevice } from "@/lib/offline-web";
import { palette } from "@/theme";
import { useAppFonts } from "@/theme/use-app-fonts";

// This hides the tabs that are not in front, from the keyboard too. On a phone it is on already.
if (Platform.OS === "web") enableScreens();

if (currentSession()) readAhead(endpoints.home);

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.night.ground, primary: palette.gold[400] },
};

/** Waits for the saved pages, so that the first screen is drawn once and not again when they arrive. */
function Screens() {
  return useIsRestoring() ? null : <Stack screenOptions={{ headerShown: false }} />;
}

export function AppRoot() {
  useEffect(() => {
    keepAppOnDevice();
    const appState = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const stopWatching = deviceStore.watch(rereadSession);
    return () => {
      appState.remove();
      stopWatching();
    };
  }, []);
  if (!useAppFonts()) return null;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <Screens />
          <ConfirmSheetHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </PersistQueryClientProvider>
  );
}
