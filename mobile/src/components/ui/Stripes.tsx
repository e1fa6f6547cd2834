import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { palette } from "@/theme";

/** Stripes 20 apart at 45° repeat every 28 along each edge. */
const TILE = 28;

export const Stripes = memo(function Stripes({ opacity = 0.07 }: { opacity?: number }) {
  const id = `stripes${useId().replace(/\W/g, "")}`;
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path
              d="M-7 7 7-7M0 28 28 0M21 35l14-14"
              stroke={palette.gold[400]}
              strokeOpacity={opacity}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
