import {
  byNearestName,
  endpoints,
  fixtureTitle,
  unnamedWalkOn,
  type Team,
  type TeamPlayer,
  type TeamWalkOn,
} from "@flag-league/domain";
import { useState } from "react";
import { useApiForm, useWrite, write } from "@/api";
import {
  AppText,
  BottomSheet,
  Button,
  ListCard,
  ListRow,
  Section,
  ShowMore,
  SubmitButton,
  TextField,
} from "@/components/ui";
import { showShortDay } from "@/lib/dates";
import { useCreationId } from "@/lib/new-id";
import { toast } from "@/lib/toast";
import { CategoryField } from "./CategoryField";
import { PlayerChoices } from "./PlayerChoices";

type WalkOnProps = { team: Team; walkOn: TeamWalkOn; onClose(): void };

const NAMED = "Walk-on named";

export const gameAndDay = (game: TeamWalkOn["game"]): string =>
  `${fixtureTitle(game)} · ${showShortDay(game.startsAt)}`;

const typedNameOf = ({ displayName, jersey }: TeamWalkOn): string =>
  displayName === unnamedWalkOn(jersey) ? "" : displayName;

const questionOf = ({ jersey }: TeamWalkOn): string => `Who was #${jersey}?`;

const cluesOf = (walkOn: TeamWalkOn): string =>
  gameAndDay(walkOn.game) + (typedNameOf(walkOn) && ` · noted as “${walkOn.displayName}”`);

function NewPlayerForm({ team, walkOn, onClose }: WalkOnProps) {
  const id = useCreationId();
  const form = useApiForm(
    endpoints.listWalkOn.body,
    { id, displayName: typedNameOf(walkOn) },
    async (body) => {
      await write(endpoints.listWalkOn, { params: { id: walkOn.userId }, body });
      toast("good", NAMED);
      onClose();
    },
  );
  const getsPlace = team.mayList && team.roster.length < team.rosterMax;
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label="Name"
        autoFocus
        hint={
          getsPlace ? "They go on the roster." : "There is no place for them, so they become a former player."
        }
      />
      <CategoryField form={form} />
      <SubmitButton form={form} label="Save player" />
    </>
  );
}

function KnownPlayers({ team, walkOn, onClose }: WalkOnProps) {
  const join = useWrite(endpoints.joinPlayers, { done: NAMED, onDone: onClose });
  const pick = ({ userId }: TeamPlayer) => join.run({ params: { id: walkOn.userId }, body: { userId } });
  const roster = byNearestName(typedNameOf(walkOn), team.roster);
  const present = roster.filter(({ userId }) => walkOn.presentIds.includes(userId));
  const absent = roster.filter((player) => !present.includes(player));
  return (
    <>
      <PlayerChoices title="Not checked in for that game" players={absent} step={10} onPick={pick} />
      <PlayerChoices title="Checked in under another number" players={present} onPick={pick} />
      <PlayerChoices title="Former players" players={team.formerPlayers} onPick={pick} />
    </>
  );
}

function WalkOnSheet(props: WalkOnProps) {
  const [isNew, setNew] = useState(false);
  return (
    <BottomSheet title={questionOf(props.walkOn)} tone="light" onClose={props.onClose}>
      <AppText ink="muted">{cluesOf(props.walkOn)}</AppText>
      {!isNew && <Button label="Someone new" icon="addPerson" variant="quiet" onPress={() => setNew(true)} />}
      {isNew ? <NewPlayerForm {...props} /> : <KnownPlayers {...props} />}
    </BottomSheet>
  );
}

export function WalkOns({ team }: { team: Team }) {
  const [opened, setOpened] = useState<TeamWalkOn>();
  return (
    <>
      {team.walkOns.length > 0 && (
        <Section title="Walk-ons to name" note="They are on no MVP list until they are named.">
          <ShowMore items={team.walkOns} step={3}>
            {(shown) => (
              <ListCard>
                {shown.map((walkOn) => (
                  <ListRow
                    key={walkOn.userId}
                    icon="person"
                    title={questionOf(walkOn)}
                    detail={cluesOf(walkOn)}
                    onPress={() => setOpened(walkOn)}
                  />
                ))}
              </ListCard>
            )}
          </ShowMore>
        </Section>
      )}
      {opened && <WalkOnSheet team={team} walkOn={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
