import { classes } from "@/lib/classes";
import { useTone, type Ink } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Spinner } from "./Spinner";
import { Touchable, type TouchableProps } from "./Touchable";

/** Without a fill of its own, a button takes the surface's. */
const VARIANTS = {
  primary: { fill: "bg-purple-action active:bg-purple-500", ink: "white" },
  gold: { fill: "bg-gold-400 active:bg-gold-300", ink: "onGold" },
  quiet: { fill: undefined, ink: "plain" },
  danger: { fill: undefined, ink: "danger" },
  link: { fill: "active:opacity-60", ink: "action" },
} satisfies Record<string, { fill: string | undefined; ink: Ink }>;

const SIZES = {
  large: { box: "min-h-14 rounded-button px-5", text: "strong" },
  small: { box: "min-h-12 rounded-button px-3", text: "label" },
  tight: { box: "min-h-12 rounded-button px-0.5", text: "label" },
  round: { box: "h-12 w-12 rounded-full", text: undefined },
} as const;

export type ButtonProps = Omit<TouchableProps, "children"> & {
  /** A round button shows only its icon, and is named by this. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  busy,
  disabled,
  className,
  ...rest
}: ButtonProps) {
  const tone = useTone();
  const { fill = `${tone.control} ${tone.pressed}`, ink } = VARIANTS[variant];
  const { box, text } = SIZES[size];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        "flex-row items-center justify-center gap-2",
        box,
        fill,
        disabled && "opacity-40",
        className,
      )}
      {...rest}
    >
      {busy ? (
        <Spinner color={tone.ink[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} size={text ? 18 : 22} />
      )}
      {text && (
        <AppText variant={text} ink={ink} className="shrink py-1 text-center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
