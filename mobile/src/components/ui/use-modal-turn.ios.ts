import { useEffect, useId, useState } from "react";
import { create } from "zustand";

/** Longer than iOS's fade. A modal that has been unmounted never reports that it has gone. */
const FADE_MS = 450;

const useWanted = create<{ ids: string[] }>(() => ({ ids: [] }));
let lastHiddenAt = -Infinity;

/** iOS refuses a modal while another is up or fading out. So only the newest shows, once the last has gone. */
export function useModalTurn(): boolean {
  const id = useId();
  const isNewest = useWanted(({ ids }) => ids.at(-1) === id);
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    useWanted.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWanted.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  useEffect(() => {
    if (!isNewest) return undefined;
    const timer = setTimeout(() => setShown(true), Date.now() - lastHiddenAt < FADE_MS ? FADE_MS : 0);
    return () => {
      clearTimeout(timer);
      setShown(false);
      lastHiddenAt = Date.now();
    };
  }, [isNewest]);

  return isShown;
}
