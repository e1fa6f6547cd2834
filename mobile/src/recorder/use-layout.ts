import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const MARGIN = 6;
const TARGET = 48;
const GAP = 2;
const WIDEST = { upright: 560, sideways: 1000 };

/** Below this height, the scoreboard's rows do not fit one above another. */
const UPRIGHT_HEIGHT = 560;

export function useLayout() {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isSideways = window.width > window.height && window.height < UPRIGHT_HEIGHT;
  const width = Math.min(
    window.width - 2 * (MARGIN + Math.max(left, right)),
    WIDEST[isSideways ? "sideways" : "upright"],
  );
  const across = (room: number, most: number) => Math.min(Math.floor((room + GAP) / (TARGET + GAP)), most);
  const half = width / 2 - 2 * GAP;
  return {
    isSideways,
    width,
    /** The most jerseys in a row: of one team beside the other, and of the team that is offered. */
    sideColumns: across(half, isSideways ? 8 : 3),
    offerColumns: across(isSideways ? half : width, 8),
  };
}
