import type { ReactNode } from 'react';
import type { StandInPhone } from '@/dev/stand-ins/stand-in-phone';

export function WidgetPreviewPanel(_props: { phone: StandInPhone }): ReactNode {
  return null;
}
