export { AppRoot } from "./components/AppRoot";
export { MissingPageScreen } from "./components/MissingPageScreen";
export { RoleTabs } from "./components/RoleTabs";
export { SignedInArea } from "./components/SignedInArea";
