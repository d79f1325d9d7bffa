import { NativeModules } from 'react-native';

/** Replaces the widget library's native module. Import this file before the library. */
export const androidWidgetModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };

NativeModules.AndroidWidget = androidWidgetModule;
