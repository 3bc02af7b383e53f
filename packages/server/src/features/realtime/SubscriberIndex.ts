/** A multimap from a key to its subscribers, which drops a key with its last subscriber. */
export class SubscriberIndex<Subscriber> {
  private readonly subscribersByKey = new Map<string, Set<Subscriber>>();

  add(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key) ?? new Set();
    this.subscribersByKey.set(key, subscribers.add(subscriber));
  }

  delete(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByKey.delete(key);
  }

  get(key: string): ReadonlySet<Subscriber> {
    return this.subscribersByKey.get(key) ?? new Set();
  }

  getKeys(): string[] {
    return [...this.subscribersByKey.keys()];
  }
}
