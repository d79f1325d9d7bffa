import type { DiagnosticEvent } from '@/lib/diagnostics/diagnostic-event';

type RefreshFailure = Extract<DiagnosticEvent, { type: 'refreshFailed' }>;

export type FeedFile = RefreshFailure['file'];

/** A failure to fetch or parse one feed file. The message starts with the name of the file. */
export class FeedError extends Error {
  constructor(
    readonly file: FeedFile,
    readonly reason: RefreshFailure['reason'],
    detail: string,
    readonly httpStatus?: number,
  ) {
    super(`${file}.json: ${detail}`);
    this.name = 'FeedError';
  }
}
