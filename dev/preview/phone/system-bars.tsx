import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview';
import { usePhoneTime } from '../use-phone-time';

export function SystemBars({ preview }: { preview: Preview }): ReactNode {
  const isConnected = useStore(preview.phone.state, (state) => state.isConnected);
  const time = usePhoneTime(preview.phone.clock);
  return (
    <>
      <div className="status-bar" aria-hidden>
        <span>{format(time, 'H:mm')}</span>
        <span className="status-icons">
          {isConnected && <MaterialIcons name="signal-cellular-alt" size={17} />}
          <MaterialIcons name={isConnected ? 'wifi' : 'airplanemode-active'} size={17} />
          <span className="battery" />
        </span>
      </div>
      <div className="home-indicator" />
    </>
  );
}
