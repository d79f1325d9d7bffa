import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { NEAREST_STATIONS_LINK } from '@/lib/actions/action-links';
import { Section, SwitchField, type SectionProps } from './controls';

export function AppSection({ preview }: SectionProps): ReactNode {
  const { phone, app } = preview;
  const isAppActive = useStore(phone.state, (state) => state.isAppActive);
  const isRunning = useStore(app, (state) => state.stores !== null);
  const [link, setLink] = useState<string>(NEAREST_STATIONS_LINK);

  return (
    <Section title="App">
      <SwitchField
        label="In the background (shows widgets)"
        value={!isAppActive}
        onChange={(isInBackground) => phone.state.setState({ isAppActive: !isInBackground })}
      />
      <div className="button-row">
        <button onClick={preview.restartApp}>Restart</button>
        <button disabled={!isRunning} onClick={preview.killApp}>
          Kill
        </button>
        <button onClick={preview.reinstallApp}>Reinstall</button>
      </div>
      <form
        className="button-row"
        onSubmit={(event) => {
          event.preventDefault();
          phone.actions.openLink(link);
        }}
      >
        <input aria-label="Link" value={link} onChange={({ target }) => setLink(target.value)} />
        <button>Open link</button>
      </form>
    </Section>
  );
}
