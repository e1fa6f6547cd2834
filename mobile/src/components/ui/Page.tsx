import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { reloadEverything } from "@/api/reload";
import { classes } from "@/lib/classes";
import { goBack } from "@/lib/url-state";
import { useTone } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ConnectionNotice } from "./ConnectionNotice";
import { FormScroll } from "./FormScroll";
import { PageScroll } from "./keyboard";
import { Stripes } from "./Stripes";

export const COLUMN = "w-full max-w-column self-center px-5";
const NARROW_COLUMN = "w-full max-w-form self-center px-5";
const WIDE_COLUMN = "w-full max-w-editor self-center px-5";

/** The dark striped ground of every screen, clear of the status bar. */
export function Backdrop({ children }: { children: ReactNode }) {
  return (
    <View role="main" className="flex-1 bg-night-ground" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Stripes />
      {children}
    </View>
  );
}

type PageBodyProps = {
  /** For a short form. */
  narrow?: boolean;
  /** For an editor that uses a desktop's width. */
  wide?: boolean;
  /** For a page whose own banner says when it is offline. */
  hasSyncBanner?: boolean;
  children: ReactNode;
};

/** A screen's scrolling column, which pulls to refresh and says when it is offline. */
export function PageBody({ children, narrow, wide, hasSyncBanner }: PageBodyProps) {
  const [refreshing, setRefreshing] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const refresh = () => {
    setRefreshing(true);
    void reloadEverything().finally(() => setRefreshing(false));
  };
  return (
    <FormScroll
      as={PageScroll}
      style={{ flex: 1 }}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={useTone().ink.gold} />
      }
    >
      <View
        className={classes(narrow ? NARROW_COLUMN : wide ? WIDE_COLUMN : COLUMN, "gap-6 pt-4")}
        style={{ paddingBottom: 32 + (isAboveTabs ? 0 : bottom) }}
      >
        {!hasSyncBanner && <ConnectionNotice />}
        {children}
      </View>
    </FormScroll>
  );
}

type PageProps = PageBodyProps & {
  title: string;
  subtitle?: string;
  /** A round button at the right. */
  action?: ReactNode;
  /** Selectors and tabs, which stay put while the body scrolls. */
  pinned?: ReactNode;
  /** The screen's main button, which stays in reach. */
  footer?: ReactNode;
};

export function Page({ title, subtitle, action, pinned, footer, ...body }: PageProps) {
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const column = body.wide ? WIDE_COLUMN : COLUMN;
  const align = !isTab && "text-center";
  return (
    <Backdrop>
      <View className={classes(column, "gap-2 pt-3", !pinned && "pb-2")}>
        <View className="min-h-12 flex-row items-center gap-3">
          {!isTab && (
            <Button label="Back" icon="back" size="round" variant="quiet" onPress={() => goBack()} />
          )}
          <View className="flex-1">
            <AppText
              variant={isTab ? "display" : "heading"}
              role="heading"
              aria-level={1}
              numberOfLines={2}
              className={classes(align)}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" ink="muted" numberOfLines={1} className={classes(align)}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {action || (!isTab && <View className="w-12" />)}
        </View>
        {pinned}
      </View>
      <PageBody {...body} />
      {footer ? (
        <View className="border-t border-white/10 bg-night-bar" style={{ paddingBottom: bottom }}>
          <View className={classes(column, "py-3")}>{footer}</View>
        </View>
      ) : null}
    </Backdrop>
  );
}
