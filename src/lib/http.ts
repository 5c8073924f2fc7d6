import { refusalSchema } from '@salterio/core/contracts/common';
import {
  fillPath,
  type CallInput,
  type CallOutput,
  type Endpoint,
} from '@salterio/core/contracts/endpoint';
import axios, { isCancel, type AxiosRequestConfig } from 'axios';

import { ApiError, noAnswer } from './api-error';
import { connectionActions } from './connection';
import { services } from './services';
import { sessionActions } from './session';

const TIMEOUT_MS = 10_000;

/** `data` carries a body that is not JSON, such as an upload. */
type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'data' | 'onUploadProgress'> & {
  /** Stands in for the token of the device's session. */
  token?: string | null;
};

function unanswered(): never {
  connectionActions.report(false);
  throw noAnswer();
}

/** Calls one of core's endpoints, and throws an ApiError unless the answer fits its schema. */
export async function callApi<Call extends Endpoint>(
  call: Call,
  input: CallInput<Call>,
  { token = sessionActions.token(), ...options }: CallOptions = {},
): Promise<CallOutput<Call>> {
  const { params, query, body } = input as Record<string, unknown>;
  const response = await axios
    .request<unknown>({
      baseURL: services().serverUrl,
      method: call.method,
      url: fillPath(call.path, params),
      params: query,
      data: body ?? (call.method === 'GET' ? undefined : {}),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...options,
    })
    .catch((error: unknown) => (isCancel(error) ? Promise.reject(error) : unanswered()));

  const succeeded = response.status < 300;
  const answer = (succeeded ? call.response : refusalSchema).safeParse(response.data);
  // What fits neither schema comes from a captive portal or a proxy, not from our server.
  if (!answer.success) unanswered();
  connectionActions.report(true);
  if (succeeded) return answer.data as CallOutput<Call>;

  const { code, message } = refusalSchema.parse(answer.data);
  if (code === 'sign-in-required' && token && token === sessionActions.token()) {
    await sessionActions.expire();
  }
  const retryAfter = Number(response.headers['retry-after']) || undefined;
  throw new ApiError(response.status, code, message, retryAfter);
}
