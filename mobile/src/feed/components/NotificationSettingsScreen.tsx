import { endpoints, NOTIFICATION_TYPES, type NotificationType } from "@flag-league/domain";
import { View } from "react-native";
import { queryClient, queryKeyOf, request, useRead, useTask } from "@/api";
import { Choosable, ListCard, ListRow, Loaded, Page, Section } from "@/components/ui";
import { NEWS_TYPES } from "../news-types";

function TypeSwitch({ type, saved }: { type: NotificationType; saved: boolean }) {
  const save = useTask(
    (on: boolean) => request(endpoints.saveNotifySettings, { body: { notifyPrefs: { [type]: on } } }),
    {
      onDone: (profile) => queryClient.setQueryData(queryKeyOf(endpoints.profile), profile),
    },
  );
  const isOn = save.busyWith ?? saved;
  const { icon, label } = NEWS_TYPES[type];
  const knob = (
    <View
      className={`h-8 w-14 justify-center rounded-full px-1 ${isOn ? "items-end bg-gold-400" : "bg-white/20"}`}
    >
      <View className={`h-6 w-6 rounded-full ${isOn ? "bg-gold-label" : "bg-night-muted"}`} />
    </View>
  );
  return (
    <Choosable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => save.run(!isOn)}
      className="active:bg-white/10"
    >
      <ListRow icon={icon} title={label} trailing={knob} />
    </Choosable>
  );
}

export function NotificationSettingsScreen() {
  return (
    <Page title="Notification settings" narrow>
      <Loaded query={useRead(endpoints.profile)}>
        {({ notifyPrefs }) => (
          <Section
            title="Tell me about"
            note="They show while the app is open, and wait in your list when it is not. A reminder comes 2 hours before kickoff."
          >
            <ListCard>
              {NOTIFICATION_TYPES.map((type) => (
                <TypeSwitch key={type} type={type} saved={notifyPrefs[type] !== false} />
              ))}
            </ListCard>
          </Section>
        )}
      </Loaded>
    </Page>
  );
}
