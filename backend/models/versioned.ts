import type { Model, mongo } from 'mongoose';

interface Versioned {
  _id: string;
  version: number;
}

/** The driver's own collection. These records are built whole by typed rules, so Mongoose's casting only costs time. */
export function collectionOf<Doc extends Versioned>(model: Model<Doc>): mongo.Collection<Versioned> {
  return model.db.db!.collection<Versioned>(model.collection.name);
}
