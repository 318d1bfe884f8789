import DataLoader from 'dataloader';
import type { Model, QueryFilter } from 'mongoose';

const KEYS_PER_QUERY = 100;

/**
 * A lookup whose calls in one turn of the event loop share a query, so that a rush costs few more queries than a
 * trickle. Nothing is cached: the query starts after the call. `find` may bring too much, and `answers` sorts it out.
 */
export function sharedLookup<Key, Doc>(
  find: (keys: readonly Key[]) => PromiseLike<Doc[]>,
  answers: (doc: Doc, key: Key) => boolean,
): (key: Key) => Promise<Doc[]> {
  const loader = new DataLoader<Key, Doc[]>(
    async (keys) => {
      const docs = await find(keys);
      return keys.map((key) => docs.filter((doc) => answers(doc, key)));
    },
    { cache: false, maxBatchSize: KEYS_PER_QUERY, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}

/** A shared lookup of one document by its values for `fields`. Its result may go to several callers, so never change it. */
export function lookupBy<
  Doc,
  Field extends keyof Doc & string,
  Extra extends keyof Doc & string = keyof Doc & string,
>(
  model: Model<Doc>,
  fields: Field[],
  { where, select }: { where?: QueryFilter<Doc>; select?: Extra[] } = {},
): (key: Pick<Doc, Field>) => Promise<Pick<Doc, Field | Extra> | null> {
  const lookup = sharedLookup<Pick<Doc, Field>, Pick<Doc, Field | Extra>>(
    (keys) => {
      const among = fields.map((field) => [field, { $in: [...new Set(keys.map((key) => key[field]))] }]);
      const filter = { ...where, ...Object.fromEntries(among) } as QueryFilter<Doc>;
      return model.find(filter, select && [...fields, ...select]).lean<Doc[]>();
    },
    (doc, key) => fields.every((field) => doc[field] === key[field]),
  );
  return async (key) => (await lookup(key))[0] ?? null;
}
