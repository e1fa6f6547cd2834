import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { palette, STRIPES } from "@/theme";

export const Stripes = memo(function Stripes({ opacity = 0.07 }: { opacity?: number }) {
  const id = `stripes${useId().replace(/\W/g, "")}`;
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={STRIPES.tile} height={STRIPES.tile} patternUnits="userSpaceOnUse">
            <Path d={STRIPES.path} stroke={palette.gold[400]} strokeOpacity={opacity} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
