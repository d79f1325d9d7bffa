import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Preview } from '@/dev/preview/preview';
import type { PreviewSettings } from '@/dev/preview/preview-snapshot';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import type { AppStores } from '@/lib/create-app-stores';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { createTouchscreen, type ScreenPoint, type Touchscreen } from './touchscreen';

const IDLE_FRAME_COUNT = 8;
const IDLE_TIMEOUT_MS = 4000;
/** Chromium redirects a touch to a tappable element within about this distance. */
const TOUCH_CLEARANCE_DP = 12;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Runs in the browser, so it can use only its parameters. `argument` must be serializable. */
type PageFunction<Subject, Argument, Result> = (
  subject: Subject,
  argument: Argument,
) => Result | Promise<Result>;

/** Runs `callback` on `Subject` in the browser. */
type Evaluator<Subject> = <Result, Argument = undefined>(
  callback: PageFunction<Subject, Argument, Result>,
  argument?: Argument,
) => Promise<Result>;

/** Operates the previewed app. Each action resolves once the screen has stopped changing. */
export interface AppDriver extends Touchscreen {
  page: Page;
  /** Translates into the language of the phone. */
  t: TFunction;
  /** Uncaught errors and console errors so far. */
  errors: string[];
  /** Locates the topmost control with the accessible name `name`; a string matches exactly. */
  getControl(name: string | RegExp): Locator;
  tap(target: string | RegExp | Locator): Promise<void>;
  /** Returns the first point at or below `start` where no marker or control covers the map. */
  findEmptyMapPoint(start: ScreenPoint): Promise<ScreenPoint>;
  /** Waits for feed responses, then for animations to end. */
  waitForIdle(): Promise<void>;
  evaluatePreview: Evaluator<Preview>;
  evaluateStores: Evaluator<AppStores>;
  setPhoneState(changes: Partial<PhoneState>): Promise<void>;
  /** Applies `changes` while the app is in the background, as the system settings do. */
  changeSystemSettings(changes: Partial<PhoneState>): Promise<void>;
  setPreviewSettings(changes: Partial<PreviewSettings>): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  /** Rides at 18 km/h of simulated time until within `stopDistanceM` of `destination`. */
  rideTo(destination: GeoPoint, stopDistanceM?: number): Promise<void>;
  openLink(link: string): Promise<void>;
  restartApp(): Promise<void>;
  close(): Promise<void>;
}

/** Resolves after consecutive frames without a DOM change, a scroll or a finite CSS animation. */
function waitForStableFrames(page: Page): Promise<void> {
  return page.evaluate(
    async ({ frameCount, timeoutMs }) => {
      await document.fonts.ready;
      const deadline = performance.now() + timeoutMs;
      let stableCount = 0;
      const observer = new MutationObserver(() => (stableCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      // A fling keeps scrolling without changing the DOM.
      const scrollListener = new AbortController();
      const { signal } = scrollListener;
      document.addEventListener('scroll', () => (stableCount = 0), { capture: true, signal });
      while (stableCount < frameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        stableCount = isAnimating ? 0 : stableCount + 1;
      }
      observer.disconnect();
      scrollListener.abort();
    },
    { frameCount: IDLE_FRAME_COUNT, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

function findEmptyMapPoint(page: Page, start: ScreenPoint): Promise<ScreenPoint> {
  return page.evaluate(
    ({ x, y: startY, clearance }) => {
      for (let y = startY; y < window.innerHeight; y += clearance) {
        const isEmpty = [-clearance, 0, clearance].every((dx, _, offsets) =>
          offsets.every((dy) => document.elementFromPoint(x + dx, y + dy)?.tagName === 'CANVAS'),
        );
        if (isEmpty) return { x, y };
      }
      throw new Error(`The map is covered at x ${x} from y ${startY} down`);
    },
    { ...start, clearance: TOUCH_CLEARANCE_DP },
  );
}

export async function createAppDriver(
  page: Page,
  t: TFunction,
  errors: string[],
): Promise<AppDriver> {
  const touchscreen = await createTouchscreen(page);

  async function waitForIdle(): Promise<void> {
    await page.evaluate(() => window.preview?.transport.waitForRequests());
    await waitForStableFrames(page);
  }

  async function completeAction<Result>(action: Promise<Result>): Promise<Result> {
    const result = await action;
    await waitForIdle();
    return result;
  }

  function createEvaluator<Subject>(subjectExpression: string): Evaluator<Subject> {
    return async <Result, Argument>(
      callback: PageFunction<Subject, Argument, Result>,
      argument?: Argument,
    ): Promise<Result> => {
      const subject = await page.evaluateHandle<Subject>(subjectExpression);
      // Playwright's type for the callback unboxes handles, which `argument` never contains.
      return completeAction(subject.evaluate<Result>(callback as never, argument));
    };
  }

  function getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  const evaluatePreview = createEvaluator<Preview>('window.preview');

  return {
    page,
    t,
    errors,
    getControl,
    findEmptyMapPoint: (start) => findEmptyMapPoint(page, start),
    waitForIdle,
    evaluatePreview,
    evaluateStores: createEvaluator('window.preview.app.getState().stores'),
    tap(target) {
      const isName = typeof target === 'string' || target instanceof RegExp;
      return completeAction((isName ? getControl(target) : target).tap());
    },
    longPress: (...parameters) => completeAction(touchscreen.longPress(...parameters)),
    drag: (...parameters) => completeAction(touchscreen.drag(...parameters)),
    moveFingers: (...parameters) => completeAction(touchscreen.moveFingers(...parameters)),
    setPhoneState: (changes) =>
      evaluatePreview(({ phone }, state) => phone.state.setState(state), changes),
    changeSystemSettings: (changes) =>
      evaluatePreview((preview, state) => preview.changeSystemSettings(state), changes),
    setPreviewSettings: (changes) =>
      evaluatePreview(({ settings }, state) => settings.setState(state), changes),
    advanceClock: (durationMs) =>
      evaluatePreview((preview, ms) => preview.advanceClock(ms), durationMs),
    rideTo: (destination, stopDistanceM = 0) =>
      evaluatePreview(({ rider }, ride) => rider.rideTo(ride.destination, ride), {
        destination,
        stopDistanceM,
        stepDelayMs: 0,
      }),
    openLink: (link) => evaluatePreview(({ phone }, url) => phone.actions.openLink(url), link),
    restartApp: () => evaluatePreview((preview) => preview.restartApp()),
    close: () => page.context().close(),
  };
}
