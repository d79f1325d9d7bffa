import { androidWidgetModule } from './android-widget-module';
import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { createAppStores } from '@/lib/create-app-stores';
import { createWidgetTaskHandler } from '@/widgets/android/widget-task-handler';
import type { TestPhone } from './test-phone';

export const SMALL_WIDGET = { widgetName: 'NearestStations', widgetId: 1, width: 160, height: 200 };
export const MEDIUM_WIDGET = { ...SMALL_WIDGET, widgetId: 2, width: 340 };

/** A view as the library describes it to Android. */
export interface NativeView {
  type: string;
  props: {
    height?: number | string;
    text?: string;
    color?: string;
    backgroundColor?: string;
    accessibilityLabel?: string;
    clickAction?: string;
    clickActionData?: { uri?: string };
  };
  children?: NativeView[];
}

export function listViews(view: NativeView): NativeView[] {
  return [view, ...(view.children ?? []).flatMap(listViews)];
}

export function listTexts(view: NativeView) {
  return listViews(view).flatMap(({ props }) => props.text?.replaceAll('\u00a0', ' ') ?? []);
}

export function listStationRows(view: NativeView) {
  return listViews(view).filter(({ props }) => props.clickAction === 'OPEN_URI');
}

/** Returns the drawings that the library has sent to Android since the last call. */
export function takeDrawings(): { light: NativeView; dark: NativeView }[] {
  const drawings = androidWidgetModule.drawWidgetById.mock.calls.map(([drawing]) => drawing);
  androidWidgetModule.drawWidgetById.mockClear();
  return drawings;
}

/** Starts a headless process, runs the registered task with `event`, and returns its drawings. */
export async function sendWidgetEvent(phone: TestPhone, event: object) {
  phone.state.setState({ isAppActive: false });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(createWidgetTaskHandler(createAppStores(phone.startProcess())));
  const [, getTask] = registerTask.mock.lastCall!;
  await getTask()({ ...SMALL_WIDGET, ...event });
  return takeDrawings();
}

/** Returns the light drawing that a periodic update leaves on the home screen. */
export async function updateWidget(phone: TestPhone, widget = SMALL_WIDGET) {
  const drawings = await sendWidgetEvent(phone, { widgetAction: 'WIDGET_UPDATE', ...widget });
  return drawings.at(-1)!.light;
}
