import { createContext, use } from "react";
import { TONES, type ToneName } from "./theme";

export const ToneContext = createContext<ToneName>("dark");

export const useTone = () => TONES[use(ToneContext)];
