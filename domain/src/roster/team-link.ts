import { codeField, JOIN_CODE } from "../invite/codes";

export const TEAM_CODE = { alphabet: JOIN_CODE.alphabet, length: 12 } as const;

export const teamLink = (origin: string, code: string): string => `${origin}/join-team?code=${code}`;

export const teamCodeField = codeField(TEAM_CODE.length, "A team's code has 12 letters and digits.");
