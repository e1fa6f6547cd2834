import { Notice } from "@/components/ui";
import { isIosBrowserTab } from "@/lib/offline-web";

/** Shown in a browser on iOS, where the home-screen app starts with nothing that the browser has stored. */
export const InstallFirst = () =>
  isIosBrowserTab() && (
    <Notice text="Refereeing on this iPhone or iPad? Install first: tap Share, then Add to Home Screen, and sign in there. The installed app does not get this browser's sign-in or stored games." />
  );
