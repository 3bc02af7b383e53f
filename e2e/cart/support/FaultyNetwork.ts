import { setTimeout as sleep } from 'node:timers/promises';

import axios, { AxiosError } from 'axios';

const sendOverHttp = axios.getAdapter('http');
const MAX_DELAY_MS = 20;

export const createNetworkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** Sends each request to a random one of `servers`, with a fault at the probability `faultRate`. */
export class FaultyNetwork {
  faultRate = 0;
  faultCounts = {};
  /** Requests that reach a server only at `deliverHeldRequest`, possibly after a sign-in or a restart. */
  heldRequests = [];
  responses = [];

  faults = {
    dropRequest: async () => {
      throw createNetworkError();
    },
    dropResponse: async request => {
      await this.deliverRequest(request);
      throw createNetworkError();
    },
    holdRequest: async request => {
      this.heldRequests.push(request);
      throw createNetworkError();
    },
    repeatLater: request => {
      this.heldRequests.push(request);
      return this.deliverRequest(request);
    },
    repeatConcurrently: async request =>
      (
        await Promise.all([
          this.deliverRequest(request),
          this.deliverRequest(request),
        ])
      )[1],
    delayResponse: async request =>
      sleep(
        this.random.nextInteger(1, MAX_DELAY_MS),
        await this.deliverRequest(request),
      ),
    returnBadGateway: async request => ({
      ...(await this.deliverRequest(request)),
      status: 502,
      data: 'Bad Gateway',
    }),
  };

  constructor(
    readonly servers,
    readonly random,
  ) {}

  pickBaseUrl() {
    return this.random.pickItem(this.servers).baseUrl;
  }

  sendRequest(request) {
    if (this.random.nextFloat() >= this.faultRate)
      return this.deliverRequest(request);
    // A held sign-in request would count as a wrong attempt at a later code.
    const faultName = this.random.pickItem(
      request.url === '/auth/verify'
        ? ['dropResponse', 'repeatConcurrently']
        : Object.keys(this.faults),
    );
    this.faultCounts[faultName] = (this.faultCounts[faultName] ?? 0) + 1;
    return this.faults[faultName](request);
  }

  deliverRequest(request) {
    // Aborting on the device does not recall a request that has left it.
    const response = sendOverHttp({
      ...request,
      baseURL: `${this.pickBaseUrl()}/api`,
      proxy: false,
      signal: undefined,
    });
    this.responses.push(response);
    return response;
  }

  /** Delivers every held request, and waits for those that no device awaits any longer. */
  async waitUntilIdle() {
    while (this.heldRequests.length > 0) await this.deliverHeldRequest();
    await Promise.allSettled(this.responses.splice(0));
  }

  async deliverHeldRequest() {
    const index = this.random.nextInteger(0, this.heldRequests.length - 1);
    await Promise.allSettled(
      this.heldRequests
        .splice(index, 1)
        .map(request => this.deliverRequest(request)),
    );
  }
}
