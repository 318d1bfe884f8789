/** A time in ISO 8601, in UTC. */
export type IsoTime = string;

/** Why a request or event was refused. `message` is fit to show to a member. */
export interface ApiError {
  code: string;
  message: string;
  field?: string;
}

export interface Page<Item> {
  items: Item[];
  /** Sent back as `?cursor=` for the following page; absent on the last. */
  next?: string;
}

export type Ack<Answer = object> = ({ ok: true } & Answer) | { ok: false; error: ApiError };
