import { useTone, type Ink } from "@/theme";
import { ICONS, type IconName } from "./icons";

type IconProps = { name: IconName; size?: number; ink?: Ink };

export function Icon({ name, size = 20, ink = "plain" }: IconProps) {
  const Drawing = ICONS[name];
  const color = useTone().ink[ink];
  return (
    <Drawing width={size} height={size} color={color} fill={color} style={{ flexShrink: 0 }} aria-hidden />
  );
}
