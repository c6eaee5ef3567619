import { z } from 'zod';

import type { ContactRule } from '../../rules/contact-rule';
import { computeFingerprint } from '../../rules/fingerprint';
import { normalizeText } from '../../rules/text-matching';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';

const BUCKET_COUNT = 32;

const bucketSchema = z.object({
  bucketIndex: z.int(),
  entries: z.array(z.object({ key: z.string(), contactId: z.string() })),
});

type Bucket = z.infer<typeof bucketSchema>;

function getNameKey(name: string): string {
  return `name/${normalizeText(name)}`;
}

function getNumberKey(phoneNumber: string): string {
  return `number/${phoneNumber}`;
}

function getBucketIndex(key: string): number {
  return computeFingerprint(key) % BUCKET_COUNT;
}

/**
 * A persisted hash table of the contact rules' names and numbers, so that a process started by a
 * notification reads one bucket and one rule. A missing or damaged bucket rebuilds the table.
 */
export class ContactIndex {
  private readonly buckets: RecordCollection<Bucket>;

  constructor(
    database: Database,
    private readonly rules: RecordCollection<ContactRule>,
  ) {
    this.buckets = database.openCollection({
      name: 'contact-index',
      schema: bucketSchema,
      getId: (bucket) => String(bucket.bucketIndex),
    });
    // Covers a restore, which writes the collection directly and repeats its writes after a kill.
    rules.changes.subscribe(() => this.invalidateIndex());
  }

  /** Call before writing a rule, so that a kill right after that write leaves no stale bucket. */
  invalidateIndex(): void {
    this.buckets.replaceAll([]);
  }

  findRuleByName(name: string): ContactRule | undefined {
    return this.findRule(getNameKey(name));
  }

  /** `phoneNumber` is a result of `normalizePhoneNumber`. */
  findRuleByNumber(phoneNumber: string): ContactRule | undefined {
    return this.findRule(getNumberKey(phoneNumber));
  }

  private findRule(key: string): ContactRule | undefined {
    const bucketId = String(getBucketIndex(key));
    if (!this.buckets.get(bucketId)) this.rebuildIndex();
    const matchingRules = (this.buckets.get(bucketId)?.entries ?? [])
      .filter((entry) => entry.key === key)
      .flatMap(({ contactId }) => this.rules.get(contactId) ?? []);
    // A VIP contact takes precedence for a shared number or name.
    return matchingRules.find((rule) => rule.isVip) ?? matchingRules[0];
  }

  private rebuildIndex(): void {
    const buckets = Array.from({ length: BUCKET_COUNT }, (_, bucketIndex): Bucket => ({
      bucketIndex,
      entries: [],
    }));
    for (const { contactId, displayName, phoneNumbers } of this.rules.getAll()) {
      for (const key of [getNameKey(displayName), ...phoneNumbers.map(getNumberKey)]) {
        buckets[getBucketIndex(key)]?.entries.push({ key, contactId });
      }
    }
    this.buckets.replaceAll(buckets);
  }
}
