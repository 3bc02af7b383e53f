import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { getQuantities } from '@avdar/dev/testing/cart';

import { sendRequest } from '@app/api';
import { addItem } from '@app/features/cart/editThunks';
import { selectCart } from '@app/features/cart/selectors';
import { cartSlice } from '@app/features/cart/slice';
import {
  deleteStoredCart,
  startCartSync,
  syncCart,
} from '@app/features/cart/sync/startCartSync';
import { connectivityFeature } from '@app/features/connectivity/feature';
import { EventSocket } from '@app/features/realtime/EventSocket';
import { serverEventReceived } from '@app/features/realtime/slice';
import { saveSession } from '@app/features/session/sessionThunks';
import { selectToken, sessionSlice } from '@app/features/session/slice';
import { persistSlice } from '@app/redux';
import { startStore } from '@app/redux/startStore';

import { createMemoryStorage } from '../../../App/jest/createFakeServices';
import { createNetworkError } from './FaultyNetwork';

/** The app's real store, session, HTTP client, socket and cart sync code, without screens. */
export class SimulatedDevice {
  storage = createMemoryStorage();
  storedSession = null;
  isConnected = true;
  /** Sees each request first. If it returns a response, the network is not used. */
  interceptRequest;

  /** `features` start with the app, to observe it. */
  constructor(
    readonly network,
    readonly features = [],
  ) {}

  get state() {
    return this.app.store.getState();
  }

  get cart() {
    return selectCart(this.state);
  }

  get quantities() {
    return getQuantities(this.cart);
  }

  async startApp() {
    const process = { isKilled: false };
    this.process = process;
    // Storage and network calls pass through this, so a kill can land between any two and ends the process there.
    const yieldUnlessKilled = async () => {
      await yieldToEventLoop();
      if (process.isKilled) await new Promise(() => {});
    };
    const storage = new Proxy(this.storage, {
      get:
        (target, method) =>
        async (...parameters) => {
          await yieldUnlessKilled();
          return target[method](...parameters);
        },
    });
    const services = {
      serverUrl: '',
      channel: 'app',
      storage,
      tokenStorage: {
        read: async () => this.storedSession,
        write: async session => void (this.storedSession = session),
        clear: async () => void (this.storedSession = null),
      },
      networkMonitor: { onConnectionChange: () => () => {} },
      httpAdapter: async request => {
        if (!this.isConnected) throw createNetworkError();
        const response =
          this.interceptRequest?.(request) ?? this.network.sendRequest(request);
        return Promise.resolve(response).finally(yieldUnlessKilled);
      },
    };
    this.app = await startStore(services, [
      {
        slices: [
          persistSlice(sessionSlice, { version: 1, fields: ['userId'] }),
        ],
      },
      connectivityFeature,
      ...this.features,
      { start: context => this.startSocket(context) },
      { slices: [cartSlice], start: startCartSync },
    ]);
    this.isRunning = true;
    return this;
  }

  /** Stands in for the realtime feature, which imports React Native. */
  startSocket({ store, startListening }) {
    const socket = new EventSocket({
      createSocket: () =>
        new WebSocket(`${this.network.pickBaseUrl()}/api/events`).on(
          'error',
          () => {},
        ),
      onOpen() {
        const token = selectToken(store.getState());
        if (token) socket.send({ type: 'authenticate', token });
      },
      onEvent: event =>
        this.isConnected && store.dispatch(serverEventReceived(event)),
      onClose() {},
    });
    startListening({
      predicate: (_action, state, previousState) =>
        selectToken(state) !== selectToken(previousState),
      effect: () => socket.connect(),
    });
    socket.connect();
    this.socket = socket;
    return () => socket.disconnect();
  }

  killApp() {
    this.isRunning = false;
    this.process.isKilled = true;
    void this.app.stop();
  }

  restartApp() {
    this.killApp();
    return this.startApp();
  }

  reconnect() {
    this.isConnected = true;
    this.socket.connect();
  }

  dispatch(action) {
    return this.app.store.dispatch(action);
  }

  syncCart() {
    return this.dispatch(syncCart());
  }

  addProduct(id, qty = 1) {
    this.dispatch(
      addItem(
        { id, name: { mn: id, en: id }, price: 100_000, images: [] },
        qty,
      ),
    );
  }

  listStorageKeys(prefix) {
    return [...this.storage.rows.keys()].filter(key => key.startsWith(prefix));
  }

  findLine(productId) {
    return this.cart.lines.find(line => line.productId === productId);
  }

  /** Repeats the request until it succeeds. Unlike the app, it does not send the queue first. */
  async signIn(shop, phone) {
    await shop.query('DELETE FROM rate_limits');
    await this.repeatRequest(() =>
      this.network
        .deliverRequest({
          method: 'post',
          url: '/auth/request-code',
          headers: { 'content-type': 'application/json' },
          data: JSON.stringify({ phone }),
        })
        .catch(() => ({ error: { status: null } })),
    );
    const data = { phone, code: shop.sms.getLatestCode(phone) };
    const { token, user, cartAdjustments } = await this.repeatRequest(() =>
      this.dispatch(
        sendRequest({
          url: '/auth/verify',
          method: 'POST',
          access: 'shopper',
          data,
        }),
      ),
    );
    await this.dispatch(saveSession({ token, user }, cartAdjustments));
  }

  async repeatRequest(sendOnce) {
    for (;;) {
      const { data, error } = await sendOnce();
      if (!error) return data;
      if (error.status !== null && error.status < 500)
        throw new Error(`sign-in failed with ${error.code}`);
      await yieldToEventLoop();
    }
  }

  async signOut() {
    await this.dispatch(deleteStoredCart());
    await this.dispatch(saveSession(null));
  }
}
