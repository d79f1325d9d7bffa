import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PermissionKind } from '@/lib/permissions/permission-store';
import type { PromptAnswer } from '../permission-prompts';
import type { Preview } from '../preview';

const DIALOGS: Record<PermissionKind, { title: string; choices: [string, PromptAnswer][] }> = {
  foreground: {
    title: 'Allow “Dockbell” to use your location?',
    choices: [
      ['Allow While Using App', 'granted'],
      ['Allow Approximate Location', 'approximate'],
      ['Don’t Allow', 'denied'],
    ],
  },
  background: {
    title: 'Allow “Dockbell” to also use your location when you are not using the app?',
    choices: [
      ['Change to Always Allow', 'granted'],
      ['Keep Only While Using', 'denied'],
    ],
  },
  notifications: {
    title: '“Dockbell” would like to send you notifications',
    choices: [
      ['Allow', 'granted'],
      ['Don’t Allow', 'denied'],
    ],
  },
};

export function PermissionDialog({ preview }: { preview: Preview }): ReactNode {
  const prompt = useStore(preview.prompts);
  if (!prompt) return null;
  const { title, choices } = DIALOGS[prompt.kind];

  return (
    <div className="permission-backdrop">
      <div className="permission-dialog" role="alertdialog" aria-label={title}>
        <strong>{title}</strong>
        {choices.map(([label, answer]) => (
          <button key={answer} onClick={() => prompt.submitAnswer(answer)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
