import { ANDROID_CHECKS } from './android-checks';
import { IOS_CHECKS } from './ios-checks';
import { SWIFT_CHECKS } from './swift-checks';

export const NATIVE_CHECKS = { ...IOS_CHECKS, ...SWIFT_CHECKS, ...ANDROID_CHECKS };
