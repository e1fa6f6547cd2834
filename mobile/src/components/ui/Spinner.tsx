import { ActivityIndicator, type ViewProps } from "react-native";

export type SpinnerProps = Pick<ViewProps, "aria-label" | "aria-hidden"> & {
  color: string;
  size?: "small" | "large";
};

export const Spinner = (props: SpinnerProps) => <ActivityIndicator {...props} />;
