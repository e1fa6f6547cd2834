import {
  actionEndpoints,
  endpoints,
  type Action,
  type Intent,
  type PlayType,
  type Receipt,
  type Sheet,
} from "@flag-league/domain";
import { newId } from "../platform/ids";
import type { ApiUser } from "./api-user";

export type ScriptedPlay = [type: PlayType, teamId: string, ...playerIds: string[]];

export const intentOf = ([type, teamId, ...playerIds]: ScriptedPlay): Intent => ({
  kind: "play",
  type,
  teamId,
  playerIds,
});

/** Drives one game through the API, keeping its version and tapping a second after the last tap. */
export class ApiGameDriver {
  private constructor(
    readonly user: ApiUser,
    readonly id: string,
    public version: number,
    private lastTap: number,
  ) {}

  static async open(user: ApiUser, id: string): Promise<ApiGameDriver> {
    const { version, startsAt } = await user.call(endpoints.game, { params: { id } });
    return new ApiGameDriver(user, id, version, Date.parse(startsAt));
  }

  stamp(intent: Intent): Action {
    this.lastTap += 1000;
    return { clientId: newId(), at: new Date(this.lastTap).toISOString(), ...intent };
  }

  /** The endpoint and input of an action, for sending it more than once or by other means. */
  prepare(intent: Intent) {
    const { kind, ...fields } = this.stamp(intent);
    return [
      actionEndpoints[kind],
      { params: { id: this.id }, body: { version: this.version, ...fields } },
    ] as const;
  }

  /** Sends them as one batch, all of which has to be accepted. */
  async actAll(intents: readonly Intent[], user = this.user): Promise<void> {
    const body = { version: this.version, actions: intents.map((intent) => this.stamp(intent)) };
    const { version, refusal } = await user.call(endpoints.gameActions, { params: { id: this.id }, body });
    this.version = version;
    if (refusal) throw new Error(refusal.message);
  }

  async act(intent: Intent, user = this.user): Promise<Receipt> {
    const [endpoint, input] = this.prepare(intent);
    const receipt = await user.call(endpoint, input as never);
    this.version = receipt.version;
    return receipt;
  }

  play(...play: ScriptedPlay): Promise<Receipt> {
    return this.act(intentOf(play));
  }

  sheet(): Promise<Sheet> {
    return this.user.call(endpoints.game, { params: { id: this.id } });
  }

  /** Checks everyone in but `absent`, and starts. */
  async begin(absent: readonly string[] = []): Promise<this> {
    const { attendance } = await this.sheet();
    const marks = attendance.map(({ userId, teamId }) => ({
      userId,
      teamId,
      present: !absent.includes(userId),
    }));
    await this.actAll([{ kind: "attendance", marks }, { kind: "start" }]);
    return this;
  }

  /** Records these plays and submits; an admin, if given, confirms. */
  async finish(plays: readonly ScriptedPlay[], admin?: ApiUser): Promise<this> {
    await this.actAll([...plays.map(intentOf), { kind: "submit" }]);
    if (admin) await this.act({ kind: "confirm" }, admin);
    return this;
  }
}
