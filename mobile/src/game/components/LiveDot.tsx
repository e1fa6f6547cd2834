import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";
import { palette } from "@/theme";

const DOT = { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.alarm.live };

function PhoneDot() {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 1000, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || pulse.start());
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View style={[DOT, { opacity }]} />;
}

/** In a browser the style sheet animates it, which costs no script between taps. */
export function LiveDot() {
  return Platform.OS === "web" ? (
    <View className="web:motion-safe:animate-pulse" style={DOT} />
  ) : (
    <PhoneDot />
  );
}
