export const LIKE_KINDS = ['like', 'pass'] as const;
export type LikeKind = (typeof LIKE_KINDS)[number];

/** The body of `POST /likes`. */
export interface LikeRequest {
  toUser: string;
  kind: LikeKind;
}

export interface LikeAnswer {
  /** Set when the two are matched. */
  matchId: string | null;
}
