import * as Clipboard from "expo-clipboard";
import { Platform, Share } from "react-native";
import { toast } from "./toast";

export async function copyText(text: string): Promise<void> {
  if (await Clipboard.setStringAsync(text)) toast("good", "Copied");
  else toast("bad", "This browser would not copy it. Select the text and copy it yourself.");
}

/** Opens the share sheet. A desktop browser has none, and copies. */
export async function shareText(message: string): Promise<void> {
  if (Platform.OS === "web" && !navigator.share) return copyText(message);
  // Closing the sheet rejects on the web.
  await Share.share({ message }).catch(() => undefined);
}
