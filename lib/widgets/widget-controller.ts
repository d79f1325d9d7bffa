import type { Services } from '@/lib/services';

interface Dependencies {
  services: Pick<Services, 'widgetHost'>;
}

export interface WidgetController {
  getNearestStationsText(): Promise<string>;
}

export function createWidgetController(_dependencies: Dependencies): WidgetController {
  return { getNearestStationsText: async () => '' };
}
