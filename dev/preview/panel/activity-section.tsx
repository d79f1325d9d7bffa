import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Section, type SectionProps } from './controls';

const MAX_ENTRY_COUNT = 3;

function ActivityLog({ title, entries }: { title: string; entries: string[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <h3>{title}</h3>
      {entries
        .slice(-MAX_ENTRY_COUNT)
        .reverse()
        .map((entry, index) => (
          <output key={index}>{entry}</output>
        ))}
    </>
  );
}

/** What the app has handed to the system, newest first. */
export function ActivitySection({ preview: { phone } }: SectionProps): ReactNode {
  const { notifier } = phone.arrival;
  const tray = useStore(notifier, (state) => state.tray);
  const { openedUrls, sharedTexts } = useStore(phone.state);
  const utterances = useStore(phone.actions.state, (state) => state.utterances);

  return (
    <Section title="Notifications and links">
      {tray.length === 0 && <p>No notifications</p>}
      {[...tray].reverse().map(({ id, title, body }) => (
        <button key={id} className="tray-item" onClick={() => notifier.tapNotification(id)}>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      <ActivityLog title="Opened links" entries={openedUrls} />
      <ActivityLog title="Spoken" entries={utterances.map(({ text }) => text)} />
      <ActivityLog title="Shared" entries={sharedTexts} />
    </Section>
  );
}
