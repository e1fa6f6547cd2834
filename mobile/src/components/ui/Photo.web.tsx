import { useEffect, useState } from "react";
import type { PhotoProps } from "./Photo";

/** An `img` cannot send a token, so the picture is fetched first. If that fails, the initials stay. */
export function Photo({ uri, token, onLoad }: PhotoProps) {
  const [source, setSource] = useState<string>();
  useEffect(() => {
    const cancel = new AbortController();
    fetch(uri, { headers: { authorization: `Bearer ${token}` }, signal: cancel.signal })
      .then(async (reply) => reply.ok && setSource(URL.createObjectURL(await reply.blob())))
      .catch(() => undefined);
    return () => cancel.abort();
  }, [uri, token]);
  useEffect(() => (source ? () => URL.revokeObjectURL(source) : undefined), [source]);
  return (
    source && (
      <img src={source} alt="Profile photo" onLoad={onLoad} className="absolute h-full w-full object-cover" />
    )
  );
}
