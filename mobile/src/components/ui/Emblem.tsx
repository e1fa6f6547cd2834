import { useState } from "react";
import { View } from "react-native";
import { useSession } from "@/api/session";
import { SERVER_ORIGIN } from "@/lib/server-origin";
import { AppText } from "./AppText";
import { Photo } from "./Photo";

const initialsOf = (name: string): string =>
  name
    .split(" ")
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase();

type EmblemProps = { name: string; size?: number };

function Initials({ name, size, ink }: Required<EmblemProps> & { ink: "white" | "onGold" }) {
  return (
    <AppText
      variant="strong"
      ink={ink}
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
    >
      {initialsOf(name)}
    </AppText>
  );
}

/** A team's or a league's rounded square. Gold marks the home side where two stand together. */
export function Crest({ name, size = 40, gold = false }: EmblemProps & { gold?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${gold ? "bg-gold-400" : "bg-purple-action"}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Initials name={name} size={size} ink={gold ? "onGold" : "white"} />
    </View>
  );
}

function ProfilePhoto({ path, onLoad }: { path: string; onLoad(): void }) {
  const token = useSession(({ session }) => session?.accessToken);
  return <Photo uri={SERVER_ORIGIN + path} token={token} onLoad={onLoad} />;
}

export function Avatar({ name, size = 40, photoUrl }: EmblemProps & { photoUrl: string | null }) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-purple-500"
      style={{ width: size, height: size }}
    >
      {/* They stand in until the photo has come, and would show through a transparent one. */}
      {loadedUrl !== photoUrl && <Initials name={name} size={size} ink="white" />}
      {photoUrl && <ProfilePhoto path={photoUrl} onLoad={() => setLoadedUrl(photoUrl)} />}
    </View>
  );
}
