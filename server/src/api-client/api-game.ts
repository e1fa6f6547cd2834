import {
  actionEndpoints,
  endpoints,
  type Intent,
  type PlayType,
  type Receipt,
  type Sheet,
} from "@flag-league/domain";
import { newId } from "../platform/ids";
import type { ApiUser } from "./api-user";

export type ScriptedPlay = [type: PlayType, teamId: string, ...playerIds: string[]];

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

  /** The endpoint and input of an action, for sending it more than once or by other means. */
  prepare({ kind, ...fields }: Intent) {
    this.lastTap += 1000;
    const body = {
      clientId: newId(),
      version: this.version,
      at: new Date(this.lastTap).toISOString(),
      ...fields,
    };
    return [actionEndpoints[kind], { params: { id: this.id }, body }] as const;
  }

  async act(intent: Intent, user = this.user): Promise<Receipt> {
    const [endpoint, input] = this.prepare(intent);
    const receipt = await user.call(endpoint, input as never);
    this.version = receipt.version;
    return receipt;
  }

  play(...[type, teamId, ...playerIds]: ScriptedPlay): Promise<Receipt> {
    return this.act({ kind: "play", type, teamId, playerIds });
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
    await this.act({ kind: "attendance", marks });
    await this.act({ kind: "start" });
    return this;
  }

  /** Records these plays and submits; an admin, if given, confirms. */
  async finish(plays: readonly ScriptedPlay[], admin?: ApiUser): Promise<this> {
    for (const play of plays) await this.play(...play);
    await this.act({ kind: "submit" });
    if (admin) await this.act({ kind: "confirm" }, admin);
    return this;
  }
}
