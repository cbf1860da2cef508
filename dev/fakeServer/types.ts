import type {Schemas} from '../../src/models/types';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  authorization?: string;
  body?: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export type FakeRoute = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** Thrown by a route to answer with the API's error shape. */
export class FakeFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(`the fake server answered ${code}`);
  }
}
