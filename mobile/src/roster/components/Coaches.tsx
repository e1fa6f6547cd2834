import type { Person } from "@flag-league/domain";
import { Avatar, Button, ListCard, ListRow, Section } from "@/components/ui";

type CoachesProps = { coaches: Person[]; isCoach: boolean; onRemove(coach: Person): void };

export function Coaches({ coaches, isCoach, onRemove }: CoachesProps) {
  if (coaches.length === 0) return null;
  const isOnlyCoach = isCoach && coaches.length === 1;
  return (
    <Section
      title="Coaches"
      note={isOnlyCoach ? "To share or hand over the team, edit a player who has an account." : undefined}
    >
      <ListCard>
        {coaches.map((coach) => (
          <ListRow
            key={coach.userId}
            leading={<Avatar name={coach.displayName} photoUrl={coach.photoUrl} />}
            title={coach.displayName}
            action={
              isCoach &&
              !isOnlyCoach && (
                <Button
                  label={`Remove ${coach.displayName} as a coach`}
                  icon="removePerson"
                  size="round"
                  variant="danger"
                  onPress={() => onRemove(coach)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
