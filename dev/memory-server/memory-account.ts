import { randomUUID } from "node:crypto";

import { ProblemError, type Schemas } from "./problem";

type Records = {
  visits: Omit<Schemas["Visit"], "photos"> | Omit<Schemas["VisitTombstone"], "photos">;
  savedShrines: Schemas["SavedShrineRecord"];
  customShrines: Schemas["CustomShrineRecord"];
};

type Entry = { [Kind in keyof Records]: { kind: Kind; record: Records[Kind] } }[keyof Records];

type StoredPhoto = { record: Schemas["PhotoRecord"]; bytes?: Uint8Array };

export type MemoryAccount = {
  subject: string;
  epoch: string;
  revision: number;
  /** Keyed by kind and id, in the order of their revisions. */
  entries: Map<string, Entry & { revision: number }>;
  photos: Map<string, StoredPhoto>;
};

const PAGE_SIZE = 200;

export function createAccount(): MemoryAccount {
  const [subject, epoch] = [randomUUID(), randomUUID()];
  return { subject, epoch, revision: 0, entries: new Map(), photos: new Map() };
}

/** Returns the account as a restored backup holds it: the same content under a new epoch. */
export function copyAccount(account: MemoryAccount): MemoryAccount {
  const { entries, photos } = account;
  return { ...account, epoch: randomUUID(), entries: new Map(entries), photos: new Map(photos) };
}

function storeEntry(account: MemoryAccount, key: string, entry: Entry): void {
  account.revision += 1;
  account.entries.delete(key);
  account.entries.set(key, { ...entry, revision: account.revision });
}

function formatEntry(account: MemoryAccount, entry: Entry): object {
  if (entry.kind !== "visits") return entry.record;
  const visit = entry.record;
  const photos = [...account.photos.values()]
    .map((photo) => photo.record)
    .filter((photo) => photo.visitId === visit.id && (photo.deleted || !visit.deleted));
  return { ...visit, photos };
}

/** Applies the conflict rule and returns the winning record. */
export function writeRecord(account: MemoryAccount, id: string, entry: Entry): object {
  const key = `${entry.kind}/${id}`;
  const stored = account.entries.get(key);
  if (stored && stored.record.updatedAt >= entry.record.updatedAt) {
    return formatEntry(account, stored);
  }
  storeEntry(account, key, entry);
  return formatEntry(account, entry);
}

export function findVisit(account: MemoryAccount, id: string): { deleted: boolean } | undefined {
  return account.entries.get(`visits/${id}`)?.record;
}

/** Photos are pulled inside their visit, so this raises the visit's revision. */
export function writePhoto(account: MemoryAccount, photo: StoredPhoto): void {
  account.photos.set(photo.record.id, photo);
  const key = `visits/${photo.record.visitId}`;
  const visit = account.entries.get(key);
  if (visit) storeEntry(account, key, visit);
}

export function listChanges(account: MemoryAccount, cursor = `${account.epoch}.0`): object {
  const [epoch, since] = cursor.split(".");
  if (epoch !== account.epoch || !(Number(since) <= account.revision)) {
    throw new ProblemError(409, "cursor_invalid");
  }
  const changes = [...account.entries.values()].filter((entry) => entry.revision > Number(since));
  const page = changes.slice(0, PAGE_SIZE);
  const listRecords = (kind: Entry["kind"]): object[] =>
    page.filter((entry) => entry.kind === kind).map((entry) => formatEntry(account, entry));
  return {
    visits: listRecords("visits"),
    savedShrines: listRecords("savedShrines"),
    customShrines: listRecords("customShrines"),
    cursor: `${epoch}.${page.at(-1)?.revision ?? since}`,
    hasMore: changes.length > PAGE_SIZE,
  };
}
