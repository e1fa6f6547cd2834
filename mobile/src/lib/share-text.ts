import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";
import { toast } from "./toast";

export async function copyText(text: string): Promise<void> {
  if (await Clipboard.setStringAsync(text).catch(() => false)) toast("good", "Copied");
  else toast("bad", "It could not be copied. Select the text and copy it yourself.");
}

/** Opens the share sheet. Where there is none, as in a desktop browser, or it fails, the text is copied. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects when the user closes the sheet, too.
    if ((error as Error).name !== "AbortError") await copyText(message);
  }
}
