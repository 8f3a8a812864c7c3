import { around, distance } from "geokdbush";
import KDBush from "kdbush";

export type Position = { lat: number; lng: number };

export function calculateDistanceMetres(from: Position, to: Position): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * 1000;
}

export class SpatialIndex<Item extends Position> {
  readonly #items: Item[];
  readonly #index: KDBush;

  constructor(items: Item[]) {
    this.#items = items;
    this.#index = new KDBush(items.length);
    for (const item of items) this.#index.add(item.lng, item.lat);
    this.#index.finish();
  }

  /** Returns the items within `radiusMetres` of `position`, nearest first. */
  findNearby(
    { lat, lng }: Position,
    radiusMetres: number,
    limit = Infinity,
    isMatch: (item: Item) => boolean = () => true,
  ): Item[] {
    const getItem = (itemIndex: number): Item => this.#items[itemIndex] as Item;
    return around(this.#index, lng, lat, limit, radiusMetres / 1000, (itemIndex) =>
      isMatch(getItem(itemIndex)),
    ).map(getItem);
  }

  findNearest(
    position: Position,
    radiusMetres: number,
    isMatch?: (item: Item) => boolean,
  ): Item | undefined {
    return this.findNearby(position, radiusMetres, 1, isMatch)[0];
  }
}
