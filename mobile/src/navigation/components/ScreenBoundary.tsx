import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { dropSavedPages, useConnection } from "@/api";
import { Backdrop, Button, COLUMN, EmptyState } from "@/components/ui";
import { reloadApp } from "@/lib/reload-app";
import { goBack } from "@/lib/url-state";

/** Catches what one screen throws. The rest of the app runs on, so waiting plays are still sent. */
class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  /** A saved page may be the cause. Offline they are all there is, and a browser might not get the app back. */
  reload = (): void => {
    if (useConnection.getState().online) void dropSavedPages().finally(() => reloadApp());
    else this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Backdrop>
        <View role="alert" className={`${COLUMN} flex-1 justify-center`}>
          <EmptyState
            icon="alert"
            title="Something went wrong"
            text="This screen could not be shown. Everything that you recorded or saved is safe."
          >
            <Button label="Reload" onPress={this.reload} />
            <Button label="Back" variant="quiet" onPress={() => goBack()} />
          </EmptyState>
        </View>
      </Backdrop>
    );
  }
}

/** For a navigator's `screenLayout`. */
export const withBoundary = ({ children }: { children: ReactNode }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
