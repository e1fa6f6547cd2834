import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

export type PhotoProps = { uri: string; token: string | undefined; onLoad(): void };

/** Fills its parent with a picture that only a signed-in user may fetch. */
export function Photo({ uri, token, onLoad }: PhotoProps) {
  const source = useMemo(() => ({ uri, headers: { authorization: `Bearer ${token}` } }), [uri, token]);
  return (
    <Image
      source={source}
      onLoad={onLoad}
      style={StyleSheet.absoluteFill}
      accessibilityLabel="Profile photo"
    />
  );
}
