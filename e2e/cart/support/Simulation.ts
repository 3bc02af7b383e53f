import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import {
  applyStoreOperations,
  createAddOperation,
  createRemoveOperation,
  createSetOperation,
  getQuantities,
} from '@avdar/dev/testing/cart';

import {
  changeQuantity,
  removeLine,
  repeatRejectedEdit,
  setQuantity,
} from '@app/features/cart/editThunks';

import { FaultyNetwork } from './FaultyNetwork';
import { SimulatedDevice } from './SimulatedDevice';

const DEVICE_COUNT = 3;
const PHONES = ['+97688000001', '+97688000002'];
const FAULT_RATE = 0.3;
const POLL_OPTIONS = { interval: 5, timeout: 30_000 };
const STEP_WEIGHTS = {
  editOnDevice: 150,
  editInStore: 20,
  deliverHeldRequest: 12,
  toggleConnection: 6,
  restartApp: 5,
  changeOwner: 5,
  revokeToken: 1,
};
const STEP_NAMES = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

/** Drives devices and a POS terminal with random steps, which overlap in time. */
export class Simulation {
  tasks = [];
  /** Devices that are restarting or changing owner. */
  busyDevices = new Set();
  /** The device and phone number of each revoked session, whose queue the device must keep. */
  revokedSessions = [];
  stepCounts = {};

  constructor({ shop, servers, random, checker, productIds }) {
    Object.assign(this, { shop, servers, random, checker, productIds });
    this.network = new FaultyNetwork(servers, random);
    this.devices = Array.from(
      { length: DEVICE_COUNT },
      () => new SimulatedDevice(this.network),
    );
    this.devices.forEach(device => checker.observeDevice(device));
  }

  /** Makes `editCount` edits while one server restarts, then waits until every device has converged. */
  async runRound(editCount) {
    const finalEditCount = this.checker.edits.size + editCount;
    const restartEditCount =
      finalEditCount - this.random.nextInteger(1, editCount);
    let serverRestart;
    this.network.faultRate = FAULT_RATE;
    while (this.checker.edits.size < finalEditCount) {
      if (this.checker.edits.size >= restartEditCount)
        serverRestart ??= this.restartServer();
      const stepName = this.random.pickItem(STEP_NAMES);
      this.stepCounts[stepName] = (this.stepCounts[stepName] ?? 0) + 1;
      this.tasks.push(this[stepName](this.random.pickItem(this.devices)));
      if (this.random.nextFloat() < 0.7) await sleep(1);
    }
    await Promise.all([serverRestart, ...this.tasks.splice(0)]);
    this.network.faultRate = 0;
    await this.waitForConvergence();
  }

  editOnDevice(device) {
    if (!device.isRunning) return;
    const { random } = this;
    const line = random.pickItem(device.cart.lines);
    const [rejection] = device.state.cart.rejections;
    const addProduct = () =>
      device.addProduct(
        random.pickItem(this.productIds),
        random.nextInteger(1, 3),
      );
    if (!line) return addProduct();
    random.pickItem([
      addProduct,
      addProduct,
      () => device.dispatch(changeQuantity(line, random.pickItem([1, -1]))),
      () => device.dispatch(setQuantity(line, random.nextInteger(1, 9))),
      () => device.dispatch(removeLine(line)),
      () => device.dispatch(removeLine(line))(),
      () => rejection && device.dispatch(repeatRejectedEdit(rejection)),
    ])();
  }

  async editInStore(device) {
    const ownerKey = device.state.cart.serverCart?.ownerKey;
    if (!ownerKey) return;
    const { random, shop } = this;
    const productId = random.pickItem(this.productIds);
    const operation = random.pickItem([
      createAddOperation(productId, random.pickItem([-1, 1, 2])),
      createSetOperation(productId, random.nextInteger(0, 9)),
      createRemoveOperation(productId),
    ]);
    this.checker.recordEdit(operation, {}).isStored = true;
    const sendCount = random.nextInteger(1, 2);
    await Promise.all(
      Array.from({ length: sendCount }, () =>
        applyStoreOperations(shop, ownerKey, operation),
      ),
    );
  }

  deliverHeldRequest() {
    return this.network.deliverHeldRequest();
  }

  toggleConnection(device) {
    if (this.busyDevices.has(device)) return;
    if (device.isConnected) device.isConnected = this.random.nextFloat() < 0.5;
    else device.reconnect();
  }

  async runExclusive(device, task) {
    if (this.busyDevices.has(device)) return;
    this.busyDevices.add(device);
    await task();
    this.busyDevices.delete(device);
  }

  restartApp(device) {
    return this.runExclusive(device, () => device.restartApp());
  }

  changeOwner(device) {
    return this.runExclusive(device, async () => {
      if (device.state.session.user) return device.signOut();
      // A phone number has one valid code at a time.
      if (this.isSigningIn) return;
      this.isSigningIn = true;
      device.reconnect();
      await device.signIn(this.shop, this.random.pickItem(PHONES));
      this.isSigningIn = false;
    });
  }

  revokeToken(device) {
    return this.runExclusive(device, async () => {
      const { token, user } = device.state.session;
      if (!user) return;
      this.revokedSessions.push({ device, phone: user.phone });
      await this.shop.query('DELETE FROM sessions WHERE token_hash = $1', [
        hash('sha256', token),
      ]);
      device.reconnect();
      await expect
        .poll(
          () => device.syncCart().then(() => device.state.session.user),
          POLL_OPTIONS,
        )
        .toBeNull();
    });
  }

  async restartServer() {
    const index = this.random.nextInteger(0, this.servers.length - 1);
    const { app } = this.servers[index];
    app.server.on('connection', socket => socket.destroy());
    app.server.closeAllConnections();
    await app.close();
    this.servers[index] = await this.shop.startReplica();
  }

  async waitForConvergence() {
    const sendQueue = device =>
      expect.poll(() => device.syncCart(), POLL_OPTIONS).toBeNull();
    this.devices.forEach(device => device.reconnect());
    for (const { device, phone } of this.revokedSessions.splice(0)) {
      await sendQueue(device);
      if (device.state.session.user) await device.signOut();
      await device.signIn(this.shop, phone);
    }
    // A device that syncs early is notified of the later writes only by its socket.
    for (const device of this.devices) await sendQueue(device);
    await this.network.waitUntilIdle();

    for (const device of this.devices) {
      const [row] = await this.shop.query(
        'SELECT get_cart(owner_key) AS cart FROM sessions WHERE token_hash = $1',
        [hash('sha256', device.state.session.token ?? '')],
      );
      const cart = row?.cart ?? { version: 0, lines: [] };
      await expect
        .poll(() => [device.cart.version, device.quantities], POLL_OPTIONS)
        .toEqual([cart.version, getQuantities(cart)]);
    }
  }
}
