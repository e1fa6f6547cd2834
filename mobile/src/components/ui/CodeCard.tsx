import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { copyText, shareText } from "@/lib/share-text";
import { AppText } from "./AppText";
import { Button } from "./Button";

type CodeCardProps = { label: string; code: string; qrText: string; link: string; message: string };

/** A code to read out, its QR on a white tile, and its link to copy or share. */
export function CodeCard({ label, code, qrText, link, message }: CodeCardProps) {
  return (
    <View className="w-full max-w-form items-center gap-4">
      <View role="img" aria-label={`QR code for ${code}`} className="rounded-card bg-day-ground p-5">
        <QRCode value={qrText} size={176} />
      </View>
      <View role="group" aria-label={label}>
        <AppText
          variant={code.length > 10 ? "title" : "display"}
          ink="gold"
          selectable
          className="tracking-[4px]"
        >
          {code}
        </AppText>
      </View>
      <View className="w-full flex-row gap-2">
        <Button
          label="Copy link"
          icon="copy"
          variant="quiet"
          className="flex-1"
          onPress={() => void copyText(link)}
        />
        <Button
          label="Share"
          icon="share"
          className="flex-1"
          onPress={() => void shareText(`${message} ${link}`)}
        />
      </View>
    </View>
  );
}
