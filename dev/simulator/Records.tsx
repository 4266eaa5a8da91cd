import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Group } from "./inputs";
import { fetchMail } from "./mail";
import type { Simulator } from "./simulator";

const MAIL_POLL_INTERVAL_MS = 1500;
const MAX_ENTRY_COUNT = 4;

interface Entry {
  title: string;
  body?: string;
}

function EntryList({ title, entries }: { title: string; entries: Entry[] }): ReactElement {
  return (
    <Group title={title}>
      {entries.length === 0 && <p>Nothing yet</p>}
      {entries.slice(0, MAX_ENTRY_COUNT).map((entry, index) => (
        <article key={index}>
          <strong>{entry.title}</strong>
          {entry.body?.split(/(https?:\/\/\S+)/).map((part, partIndex) =>
            partIndex % 2 === 0 ? (
              part
            ) : (
              <a key={partIndex} href={part} target="_blank" rel="noreferrer">
                {part}
              </a>
            ),
          )}
        </article>
      ))}
    </Group>
  );
}

/** What the server has mailed, and what the phone has sent, shown and said. Newest first. */
export function Records({ simulator }: { simulator: Simulator }): ReactElement {
  const phone = useStore(simulator.phone.store);
  const { data: mail = [] } = useQuery({
    queryKey: ["mail"],
    queryFn: () => fetchMail(simulator.mailUrl),
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  const notifications = [...phone.notices, ...phone.pushMessages];
  const sounds = [...phone.spokenTexts.slice(-2), ...phone.clips.slice(-2)];
  if (phone.alarmNotification) notifications.push(phone.alarmNotification);
  if (phone.alarm) sounds.push(`Alarm: ${phone.alarm}`);

  return (
    <aside aria-label="Records">
      <h1>
        <a href={`${simulator.services.apiUrl}/console`} target="_blank" rel="noreferrer">
          Open the operator console
        </a>
      </h1>
      <EntryList
        title="Mail"
        entries={mail.map(({ to, subject, text }) => ({ title: `${to}: ${subject}`, body: text }))}
      />
      <EntryList
        title="SMS outbox"
        entries={phone.textMessages.toReversed().map(({ phoneNumbers, body, result }) => ({
          title: `${phoneNumbers.join(", ")} (${result})`,
          body,
        }))}
      />
      <EntryList title="Notifications" entries={notifications.toReversed()} />
      <EntryList title="Audio" entries={sounds.toReversed().map((title) => ({ title }))} />
    </aside>
  );
}
